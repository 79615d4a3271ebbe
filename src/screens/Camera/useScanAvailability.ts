import { useEffect, useState } from 'react';

import { useServices } from '../../services/ServicesContext';
import { useQuotaStore } from '../../store/StoresContext';
import { useCameraPermission } from './useCameraPermission';

export interface Unavailability {
  reason: 'offline' | 'permissionPending' | 'permissionDenied' | 'noCamera' | 'relayUnreachable';
  recoveryAction?: {
    labelKey: 'scan.openSettings' | 'scan.tryAgain';
    isBusy?: boolean;
    onPress(): void;
  };
}

interface ScanAvailability {
  /** Null when a scan can start. */
  unavailability: Unavailability | null;
  reportCameraUnavailable(): void;
}

export function useScanAvailability(): ScanAvailability {
  const { camera } = useServices();
  const isOnline = useQuotaStore(state => state.isOnline);
  // The Quota sheet, which can also say that the ad is not lost, reports a failed bonus request.
  const isRelayUnreachable = useQuotaStore(state => !state.isRelayReachable && !state.pendingBonus);
  const isRetrying = useQuotaStore(state => !state.isRelayReachable && state.isRefreshing);
  const refreshQuota = useQuotaStore(state => state.refreshQuota);
  const permission = useCameraPermission(isOnline);
  const [hasCamera, setHasCamera] = useState(true);

  useEffect(() => {
    refreshQuota();
  }, [refreshQuota]);

  function findUnavailability(): Unavailability | null {
    if (!isOnline) {
      return { reason: 'offline' };
    }
    if (permission === 'undetermined') {
      return { reason: 'permissionPending' };
    }
    if (permission === 'denied') {
      return {
        reason: 'permissionDenied',
        recoveryAction: {
          labelKey: 'scan.openSettings',
          onPress: () => camera.openSystemSettings(),
        },
      };
    }
    if (!hasCamera) {
      return {
        reason: 'noCamera',
        recoveryAction: { labelKey: 'scan.tryAgain', onPress: () => setHasCamera(true) },
      };
    }
    if (isRelayUnreachable) {
      return {
        reason: 'relayUnreachable',
        recoveryAction: { labelKey: 'scan.tryAgain', isBusy: isRetrying, onPress: refreshQuota },
      };
    }
    return null;
  }

  return {
    unavailability: findUnavailability(),
    reportCameraUnavailable: () => setHasCamera(false),
  };
}
