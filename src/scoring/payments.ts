import { roundUp } from './arithmetic';
import type { Payer, Payment, Settlement } from './resultTypes';
import { findEasierPayment, splitIntoSticks } from './sticks';
import type { RuleSettings, WinContext, WinType } from './types';

const HONBA_POINTS_PER_PAYER: Record<WinType, number> = { ron: 300, tsumo: 100 };

type PaymentContext = Pick<WinContext, 'winType' | 'isDealer' | 'honba'>;

export function calculatePayments(
  basicPoints: number,
  { winType, isDealer, honba }: PaymentContext,
  { players, sanmaTsumo }: Pick<RuleSettings, 'players' | 'sanmaTsumo'>,
): Settlement {
  const honbaBonus = honba * HONBA_POINTS_PER_PAYER[winType];

  function createPayment(
    payer: Payer,
    multiplier: Payment['multiplier'],
    splitExtra: number,
  ): Payment {
    const baseShare = roundUp(basicPoints * multiplier, 100);
    const amount = baseShare + splitExtra + honbaBonus;
    const sticks = splitIntoSticks(amount);
    const easierPayment = findEasierPayment(amount);
    return { payer, amount, multiplier, baseShare, splitExtra, honbaBonus, sticks, easierPayment };
  }

  function listTsumoPayments(): Payment[] {
    const nonDealerMultiplier = isDealer ? 2 : 1;
    const absentShare = players === 3 ? roundUp(basicPoints * nonDealerMultiplier, 100) : 0;
    const splitExtra = sanmaTsumo === 'split' ? roundUp(absentShare / 2, 100) : 0;
    const nonDealer = createPayment('nonDealer', nonDealerMultiplier, splitExtra);
    const first = isDealer ? nonDealer : createPayment('dealer', 2, splitExtra);
    return players === 3 ? [first, nonDealer] : [first, nonDealer, nonDealer];
  }

  const payments =
    winType === 'ron' ? [createPayment('discarder', isDealer ? 6 : 4, 0)] : listTsumoPayments();
  const points = payments.reduce((sum, payment) => sum + payment.amount - honbaBonus, 0);
  return { payments, points };
}
