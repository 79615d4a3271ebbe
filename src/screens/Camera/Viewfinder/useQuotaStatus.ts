import { useEffect, useState } from 'react';

import { countRemainingAds, countRemainingScans } from '../../../protocol/quota';
import { useQuotaStore } from '../../../store/StoresContext';
import type { ScanStatus } from './StatusCard';

const BONUS_CONFIRMATION_MS = 3000;

/** True for `BONUS_CONFIRMATION_MS` after the relay credits an ad. */
function useIsBonusNew(): boolean {
  const adsWatched = useQuotaStore(state => state.quota.adsWatched);
  const [confirmedAdCount, setConfirmedAdCount] = useState(adsWatched);

  useEffect(() => {
    if (adsWatched === confirmedAdCount) {
      return;
    }
    const timer = setTimeout(() => setConfirmedAdCount(adsWatched), BONUS_CONFIRMATION_MS);
    return () => clearTimeout(timer);
  }, [adsWatched, confirmedAdCount]);

  return adsWatched > confirmedAdCount;
}

/** Returns null when the quota needs no message. */
export function useQuotaStatus(): ScanStatus | null {
  const isBonusNew = useIsBonusNew();

  return useQuotaStore(({ quota, pendingBonus, isRefreshing }) => {
    if (countRemainingScans(quota) > 0) {
      return isBonusNew ? 'bonusAdded' : null;
    }
    if (pendingBonus) {
      return isRefreshing ? 'deliveringBonus' : 'undeliveredBonus';
    }
    return countRemainingAds(quota) > 0 ? 'noScans' : 'noScansOrAds';
  });
}
