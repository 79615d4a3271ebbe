import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import { LIMIT_ROWS, type LimitRow } from '../../../data/scoreTable';
import { colors } from '../../../styles/theme';
import {
  formatCellLabels,
  formatCellName,
  formatHanRange,
  type TableSettings,
} from '../cellLabels';
import styles from './LimitList.style';

interface LimitListProps extends TableSettings {
  onSelectCell(cell: LimitRow): void;
}

function LimitList({ onSelectCell, ...settings }: LimitListProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.list}>
      {LIMIT_ROWS.map((row, index) => {
        const { ron, tsumo, accessibleName } = formatCellLabels(row, settings, t);
        return (
          <AppPressable
            key={row.limit}
            aria-label={accessibleName}
            style={[styles.row, index > 0 && styles.dividedRow]}
            onPress={() => onSelectCell(row)}
          >
            <View>
              <AppText variant="heading">{formatCellName(row, t)}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {formatHanRange(row, t)}
              </AppText>
            </View>
            <View style={styles.figures}>
              <AppText variant="heading" color={colors.accent} isLatin>
                {ron}
              </AppText>
              <AppText variant="caption" color={colors.textSecondary} isLatin>
                {tsumo}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </Card>
  );
}

export default memo(LimitList);
