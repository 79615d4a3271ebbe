import { useEffect } from 'react';

import { getMillisecondsUntilMidnight } from '../services/localTime';
import { useServices } from '../services/ServicesContext';
import { useQuotaStore } from '../store/StoresContext';
import { useIsForeground } from './useIsForeground';

/** Refreshes the quota mirror at launch, on foreground, on reconnection and at local midnight. */
export function useQuotaRefresh(): void {
  const { connectivity } = useServices();
  const isForeground = useIsForeground();
  const quotaDate = useQuotaStore(state => state.quota.date);
  const setOnline = useQuotaStore(state => state.setOnline);
  const refreshQuota = useQuotaStore(state => state.refreshQuota);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    // Subscribing reports the current state. An offline refresh still applies the midnight reset.
    return connectivity.addListener(isOnline => {
      setOnline(isOnline);
      refreshQuota();
    });
  }, [isForeground, connectivity, setOnline, refreshQuota]);

  useEffect(() => {
    if (!isForeground) {
      return;
    }
    const timer = setTimeout(refreshQuota, getMillisecondsUntilMidnight());
    return () => clearTimeout(timer);
  }, [isForeground, quotaDate, refreshQuota]);
}
