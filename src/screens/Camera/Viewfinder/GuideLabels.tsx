import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import Pill from '../../../components/ui/Pill/Pill';
import { colors, sizes, spacing } from '../../../styles/theme';
import type { CameraLayout } from '../cameraLayout';
import styles from './GuideLabels.style';
import { getFooterPosition } from './GuideOverlay.style';

/** Beside the discard zone in landscape, and above it in portrait. */
function getDiscardLabelPosition(layout: CameraLayout): ViewStyle {
  const { x, y, width, height } = layout.discardZone;
  if (layout.isLandscape) {
    return { top: y, height, left: x + width + spacing.md, right: sizes.screenPadding };
  }
  return {
    bottom: layout.previewSize.height - y + spacing.md,
    left: layout.handZone.x,
    width: layout.handZone.width,
    justifyContent: 'center',
  };
}

function GuideLabels({ layout }: { layout: CameraLayout }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <View style={[styles.discardArea, getDiscardLabelPosition(layout)]}>
        <View style={styles.label}>
          <TermText variant="captionStrong" color={colors.accent}>
            {t('scan.guide.discard')}
          </TermText>
        </View>
      </View>
      <View style={[styles.footer, getFooterPosition(layout)]}>
        <View style={styles.label}>
          <TermText variant="captionStrong">{t('scan.guide.hand')}</TermText>
        </View>
        <Pill label={t('scan.guide.draw')} tone="accent" style={[styles.label, styles.drawLabel]} />
      </View>
      {!layout.isLandscape && (
        <Pill
          icon={RotateCw}
          label={t('scan.guide.rotate')}
          style={[styles.label, styles.rotationHint]}
        />
      )}
    </>
  );
}

export default memo(GuideLabels);
