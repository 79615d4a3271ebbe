import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ScanCounter from '../../../components/scan/ScanCounter/ScanCounter';
import IconButton from '../../../components/ui/IconButton/IconButton';
import { useIsForeground } from '../../../hooks/useIsForeground';
import type { CameraHandle } from '../../../services/deviceServices';
import { useServices } from '../../../services/ServicesContext';
import { useCameraLayout } from '../useCameraLayout';
import type { ScanPhase } from '../useScan';
import ControlBar from './ControlBar';
import GuideOverlay from './GuideOverlay';
import styles from './Viewfinder.style';

const COUNTER_STYLE = [styles.scrim, styles.counter];

interface ViewfinderProps {
  phase: ScanPhase;
  /** True while a full-screen ad hides the viewfinder. */
  isCovered: boolean;
  onShutter(camera: CameraHandle): void;
  onCancel(): void;
  onPickTiles(): void;
  onClose(): void;
  onUnavailable(): void;
}

export default function Viewfinder({
  phase,
  isCovered,
  onShutter,
  onCancel,
  onPickTiles,
  onClose,
  onUnavailable,
}: ViewfinderProps): ReactElement {
  const { t } = useTranslation();
  const { camera } = useServices();
  const { top, left } = useSafeAreaInsets();
  const layout = useCameraLayout();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const cameraRef = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  // Null until the camera has started, which it does again after each return to the foreground.
  const [capabilities, setCapabilities] = useState<{ hasTorch: boolean } | null>(null);

  const isActive = isFocused && isForeground && !isCovered;
  if (!isForeground && capabilities) {
    setCapabilities(null);
  }

  return (
    <View style={[styles.viewfinder, layout.isLandscape && styles.landscape]}>
      <View style={styles.preview}>
        <camera.Preview
          ref={cameraRef}
          isActive={isActive}
          isTorchOn={isTorchOn}
          onReady={setCapabilities}
          onUnavailable={onUnavailable}
        />
        <GuideOverlay layout={layout} phase={phase} onCancel={onCancel} />
        <View style={[styles.header, { top, left }]}>
          <IconButton icon={X} label={t('common.close')} style={styles.scrim} onPress={onClose} />
          <ScanCounter style={COUNTER_STYLE} />
        </View>
      </View>
      <ControlBar
        isLandscape={layout.isLandscape}
        canCapture={isActive && capabilities !== null && phase === 'idle'}
        hasTorch={capabilities?.hasTorch ?? false}
        isTorchOn={isTorchOn}
        onToggleTorch={() => setIsTorchOn(!isTorchOn)}
        onShutter={() => cameraRef.current && onShutter(cameraRef.current)}
        onPickTiles={onPickTiles}
      />
    </View>
  );
}
