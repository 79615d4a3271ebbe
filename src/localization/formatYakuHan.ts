import type { TFunction } from 'i18next';

import { YAKUMAN_HAN } from '../scoring/yaku/yakuDefinition';

/** Returns the value of one yaku, such as "2 han" or "Yakuman". */
export function formatYakuHan(han: number, t: TFunction): string {
  return han === YAKUMAN_HAN ? t('common.limits.yakuman') : t('common.han', { han });
}
