import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IndicatorArea } from '../../../editor/slots';
import { colors } from '../../../styles/theme';
import AppText from '../../ui/AppText/AppText';
import TermText from '../TermText/TermText';
import styles from './IndicatorRow.style';

interface IndicatorHeadingProps {
  area: IndicatorArea;
  indicatorCount: number;
  isStacked: boolean;
}

function IndicatorHeading({
  area,
  indicatorCount,
  isStacked,
}: IndicatorHeadingProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={isStacked ? styles.stackedHeading : styles.inlineHeading}>
      <TermText variant="bodyStrong">
        {t(`editor.${area}.title`, { count: Math.max(indicatorCount, 1) })}
      </TermText>
      <AppText variant="caption" color={colors.textSecondary}>
        {t(`editor.${area}.caption`)}
      </AppText>
    </View>
  );
}

export default memo(IndicatorHeading);
