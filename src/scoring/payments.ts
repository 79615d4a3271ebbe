import { roundUp } from './arithmetic';
import type { Payer, Payment, Settlement } from './resultTypes';
import { findEasierPayment, splitIntoSticks } from './sticks';
import type { RuleSettings, WinContext, WinType } from './types';

const HONBA_POINTS_PER_PAYER: Record<WinType, number> = { ron: 300, tsumo: 100 };

type PaymentContext = Pick<WinContext, 'winType' | 'isDealer' | 'honba'>;
type PaymentRules = Pick<RuleSettings, 'players' | 'sanmaTsumo'>;

function createPayment(
  payer: Payer,
  multiplier: Payment['multiplier'],
  basicPoints: number,
  splitExtra: number,
  honbaBonus: number,
): Payment {
  const baseShare = roundUp(basicPoints * multiplier, 100);
  const amount = baseShare + splitExtra + honbaBonus;
  const sticks = splitIntoSticks(amount);
  const easierPayment = findEasierPayment(amount);
  return { payer, amount, multiplier, baseShare, splitExtra, honbaBonus, sticks, easierPayment };
}

function calculateTsumoPayments(
  basicPoints: number,
  isDealer: boolean,
  honbaBonus: number,
  rules: PaymentRules,
): Settlement {
  const multiplier = isDealer ? 2 : 1;
  const hasThreePlayers = rules.players === 3;
  const splitsAbsentShare = hasThreePlayers && rules.sanmaTsumo === 'split';
  const splitExtra = splitsAbsentShare
    ? roundUp(roundUp(basicPoints * multiplier, 100) / 2, 100)
    : 0;
  const nonDealer = createPayment('nonDealer', multiplier, basicPoints, splitExtra, honbaBonus);
  const first = isDealer
    ? nonDealer
    : createPayment('dealer', 2, basicPoints, splitExtra, honbaBonus);
  const payments = hasThreePlayers ? [first, nonDealer] : [first, nonDealer, nonDealer];
  const totalAmount = first.amount + (payments.length - 1) * nonDealer.amount;
  return { payments, points: totalAmount - payments.length * honbaBonus };
}

export function calculatePayments(
  basicPoints: number,
  { winType, isDealer, honba }: PaymentContext,
  rules: PaymentRules,
): Settlement {
  const honbaBonus = honba * HONBA_POINTS_PER_PAYER[winType];
  if (winType === 'ron') {
    const payment = createPayment('discarder', isDealer ? 6 : 4, basicPoints, 0, honbaBonus);
    return { payments: [payment], points: payment.baseShare };
  }
  return calculateTsumoPayments(basicPoints, isDealer, honbaBonus, rules);
}
