import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { CameraLayout } from '../cameraLayout';
import type { ScanPhase } from '../useScan';
import GuideFrame from './GuideFrame';
import GuideLabels from './GuideLabels';
import styles, { getFooterPosition } from './GuideOverlay.style';
import ScanLine from './ScanLine';
import StatusCard from './StatusCard';
import { useQuotaStatus } from './useQuotaStatus';

interface GuideOverlayProps {
  layout: CameraLayout;
  phase: ScanPhase;
  onCancel(): void;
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
