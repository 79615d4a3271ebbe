import CameraIcon from 'lucide-react-native/icons/camera';
import { memo, type ReactElement } from 'react';
import { Trans } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { countRemainingScans, DAILY_SCAN_LIMIT } from '../../../protocol/quota';
import { useQuotaStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import AppText from '../../ui/AppText/AppText';
import Icon from '../../ui/Icon/Icon';
import pillStyles from '../../ui/Pill/Pill.style';

const MARKUP_COMPONENTS = { figure: <AppText variant="bodyStrong" color={colors.accent} /> };

interface ScanCounterProps {
  style?: StyleProp<ViewStyle>;
}

function selectCounterFormat(
  dailyCount: number,
  bonusCount: number,
): 'daily' | 'bonus' | 'dailyAndBonus' {
  if (bonusCount === 0) {
    return 'daily';
  }
  return dailyCount === 0 ? 'bonus' : 'dailyAndBonus';
}

/** Today's remaining scans. The daily scans are used before the bonus scans. */
function ScanCounter({ style }: ScanCounterProps): ReactElement {
  const dailyCount = useQuotaStore(({ quota }) =>
    countRemainingScans({ ...quota, bonusGranted: 0 }),
  );
  const bonusCount = useQuotaStore(({ quota }) => countRemainingScans(quota)) - dailyCount;

  return (
    <View style={[pillStyles.pill, style]}>
      <Icon icon={CameraIcon} size={16} color={colors.accent} />
      <AppText variant="captionStrong" style={pillStyles.label}>
        <Trans
          i18nKey={`scan.counter.${selectCounterFormat(dailyCount, bonusCount)}`}
          count={bonusCount}
          values={{ dailyCount, dailyLimit: DAILY_SCAN_LIMIT }}
          components={MARKUP_COMPONENTS}
        />
      </AppText>
    </View>
  );
}

export default memo(ScanCounter);
