import { roundUp } from './arithmetic';
import type { Payment, Settlement } from './resultTypes';
import { findEasierPayment, splitIntoSticks } from './sticks';
import type { RuleSettings, WinContext, WinType } from './types';

const HONBA_POINTS_PER_PAYER: Record<WinType, number> = { ron: 300, tsumo: 100 };

type PaymentContext = Pick<WinContext, 'winType' | 'isDealer' | 'honba'>;
type Share = Pick<Payment, 'payer' | 'multiplier'>;

function listFourPlayerShares({ winType, isDealer }: PaymentContext): Share[] {
  if (winType === 'ron') {
    return [{ payer: 'discarder', multiplier: isDealer ? 6 : 4 }];
  }
  const nonDealerShare: Share = { payer: 'nonDealer', multiplier: isDealer ? 2 : 1 };
  const firstShare: Share = isDealer ? nonDealerShare : { payer: 'dealer', multiplier: 2 };
  return [firstShare, nonDealerShare, nonDealerShare];
}

export function calculatePayments(
  basicPoints: number,
  context: PaymentContext,
  { players, sanmaTsumo }: Pick<RuleSettings, 'players' | 'sanmaTsumo'>,
): Settlement {
  const shares = listFourPlayerShares(context);
  const absentShare = players === 3 && context.winType === 'tsumo' ? shares.pop() : undefined;
  const absentAmount = absentShare ? roundUp(basicPoints * absentShare.multiplier, 100) : 0;
  const splitExtra = sanmaTsumo === 'split' ? roundUp(absentAmount / 2, 100) : 0;
  const honbaBonus = context.honba * HONBA_POINTS_PER_PAYER[context.winType];
  const payments = shares.map(({ payer, multiplier }): Payment => {
    const baseShare = roundUp(basicPoints * multiplier, 100);
    const amount = baseShare + splitExtra + honbaBonus;
    const sticks = splitIntoSticks(amount);
    const easierPayment = findEasierPayment(amount);
    return { payer, amount, multiplier, baseShare, splitExtra, honbaBonus, sticks, easierPayment };
  });
  const points = payments.reduce((sum, payment) => sum + payment.amount - honbaBonus, 0);
  return { payments, points };
}
