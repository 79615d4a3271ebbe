import Flashlight from 'lucide-react-native/icons/flashlight';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import { CONTROL_BAR_SIZE } from '../cameraLayout';
import styles from './ControlBar.style';
import ControlButton from './ControlButton';

interface ControlBarProps {
  isLandscape: boolean;
  canCapture: boolean;
  hasTorch: boolean;
  isTorchOn: boolean;
  onToggleTorch(): void;
  onShutter(): void;
  onPickTiles(): void;
}

/** Sits beside the preview, not over it, so the photo holds nothing that the user cannot see. */
export default function ControlBar({
  isLandscape,
  canCapture,
  hasTorch,
  isTorchOn,
  onToggleTorch,
  onShutter,
  onPickTiles,
}: ControlBarProps): ReactElement {
  const { t } = useTranslation();
  const { right, bottom } = useSafeAreaInsets();
  const orientationStyle = isLandscape
    ? { width: CONTROL_BAR_SIZE + right, paddingRight: right, paddingVertical: bottom }
    : [styles.horizontal, { height: CONTROL_BAR_SIZE + bottom, paddingBottom: bottom }];

  return (
    <View style={[styles.bar, orientationStyle]}>
      <View style={styles.side}>
        {hasTorch && (
          <ControlButton
            role="switch"
            aria-checked={isTorchOn}
            icon={Flashlight}
            label={t('scan.torch')}
            isHighlighted={isTorchOn}
            onPress={onToggleTorch}
          />
        )}
      </View>
      <AppPressable
        aria-label={t('scan.shutter')}
        disabled={!canCapture}
        style={[styles.shutterRing, !canCapture && styles.disabledRing]}
        onPress={onShutter}
      >
        <View style={[styles.shutterDisc, !canCapture && styles.disabledDisc]} />
      </AppPressable>
      <View style={styles.side}>
        <ControlButton icon={LayoutGrid} label={t('common.pickTiles')} onPress={onPickTiles} />
      </View>
    </View>
  );
}
