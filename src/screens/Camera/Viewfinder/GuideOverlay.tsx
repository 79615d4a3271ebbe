import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  BONUS_SCANS_PER_AD,
  countRemainingAds,
  countRemainingScans,
} from '../../../protocol/quota';
import { useQuotaStore } from '../../../store/StoresContext';
import type { CameraLayout } from '../cameraLayout';
import type { ScanPhase } from '../useScan';
import GuideFrame from './GuideFrame';
import GuideLabels from './GuideLabels';
import styles, { getFooterPosition } from './GuideOverlay.style';
import ScanLine from './ScanLine';
import StatusCard, { type ScanStatus } from './StatusCard';

interface GuideOverlayProps {
  layout: CameraLayout;
  phase: ScanPhase;
  onCancel(): void;
}

function useQuotaStatus(): ScanStatus | null {
  return useQuotaStore(({ quota, pendingBonus, isRefreshing }) => {
    const scanCount = countRemainingScans(quota);
    if (scanCount > 0) {
      const isBonusUnused = quota.adsWatched > 0 && scanCount === BONUS_SCANS_PER_AD;
      return isBonusUnused ? 'bonusAdded' : null;
    }
    if (pendingBonus) {
      return isRefreshing ? 'deliveringBonus' : 'undeliveredBonus';
    }
    return countRemainingAds(quota) > 0 ? 'noScans' : 'noScansOrAds';
  });
}

/** The frame over the preview, with either its labels or a status. */
export default function GuideOverlay({ layout, phase, onCancel }: GuideOverlayProps): ReactElement {
  const quotaStatus = useQuotaStatus();
  const status = phase === 'idle' ? quotaStatus : phase;

  return (
    <>
      <GuideFrame layout={layout} />
      {phase === 'reading' && <ScanLine zone={layout.handZone} />}
      {status ? (
        <View style={[styles.footer, getFooterPosition(layout)]}>
          <StatusCard status={status} onCancel={phase === 'idle' ? undefined : onCancel} />
        </View>
      ) : (
        <GuideLabels layout={layout} />
      )}
    </>
  );
}
