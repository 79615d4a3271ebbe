import type { TFunction } from 'i18next';

import { LIMIT_TIERS } from '../scoring/handValue';
import type { Payer, Payment, WinResult } from '../scoring/resultTypes';

/** Indexed by `yakumanCount - 1`. */
const YAKUMAN_NAME_KEYS = [
  'common.limits.yakuman',
  'result.value.doubleYakuman',
  'result.value.tripleYakuman',
] as const;

/** False when the han alone decide the points. */
export function isFuRelevant({ han }: Pick<WinResult, 'han'>): boolean {
  return LIMIT_TIERS.every(({ minHan }) => han < minHan);
}

/** Returns a name such as "Haneman" or "Double yakuman", or null below mangan. */
export function formatLimitName({ limit, yakumanCount }: WinResult, t: TFunction): string | null {
  if (limit === 'none') {
    return null;
  }
  if (limit !== 'yakuman') {
    return t(`common.limits.${limit}`);
  }
  if (yakumanCount === 0) {
    return t('result.value.countedYakuman');
  }
  return yakumanCount <= YAKUMAN_NAME_KEYS.length
    ? t(YAKUMAN_NAME_KEYS[yakumanCount - 1])
    : t('result.value.multipleYakuman', { yakumanCount });
}

/** Returns a label such as "30 fu · 4 han", "6 han · Haneman" or "Double yakuman". */
export function formatHandValue(result: WinResult, t: TFunction): string {
  const { fu, han, yakumanCount } = result;
  return [
    isFuRelevant(result) && t('common.fu', { fu }),
    yakumanCount === 0 && t('common.han', { han }),
    formatLimitName(result, t),
  ]
    .filter(Boolean)
    .join(t('result.value.separator'));
}

export interface LabeledPayment extends Payment {
  /** Such as "Dealer pays" or "Each non-dealer pays". */
  label: string;
  /** `eachNonDealer` stands for several equal payments. */
  payerGroup: Payer | 'eachNonDealer';
}

/** Returns one payment per kind of payer. */
export function listLabeledPayments({ payments }: WinResult, t: TFunction): LabeledPayment[] {
  const payers = payments.map(({ payer }) => payer);
  return payments.flatMap((payment, index) => {
    if (payers.indexOf(payment.payer) < index) {
      return [];
    }
    const payerGroup = payers.lastIndexOf(payment.payer) > index ? 'eachNonDealer' : payment.payer;
    return { ...payment, payerGroup, label: t(`result.payments.payers.${payerGroup}`) };
  });
}
