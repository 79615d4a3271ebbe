import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import { HAN_ROWS, type HanFuCell } from '../../../data/scoreTable';
import { colors } from '../../../styles/theme';
import { formatCellLabels, type TableSettings } from '../cellLabels';
import styles from './ScoreGrid.style';

const MOST_COMMON_FU = 30;

interface ScoreGridProps extends TableSettings {
  fuColumns: readonly number[];
  onSelectCell(cell: HanFuCell): void;
}

function ScoreGrid({ fuColumns, onSelectCell, ...settings }: ScoreGridProps): ReactElement {
  const { t } = useTranslation();

  function renderCell(cell: HanFuCell): ReactElement {
    const { ron, tsumo, accessibleName } = formatCellLabels(cell, settings, t);
    const isMostCommon = cell.fu === MOST_COMMON_FU;
    return (
      <AppPressable
        key={cell.fu}
        aria-label={accessibleName}
        style={[styles.cell, isMostCommon && styles.mostCommonCell]}
        onPress={() => onSelectCell(cell)}
      >
        <AppText variant="heading" color={isMostCommon ? colors.accent : colors.text} isLatin>
          {ron}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} isCentered isLatin>
          {tsumo}
        </AppText>
      </AppPressable>
    );
  }

  return (
    <View style={styles.grid}>
      <View style={styles.row} aria-hidden>
        <View style={styles.rowHeading} />
        {fuColumns.map(fu => (
          <AppText
            key={fu}
            variant="captionStrong"
            color={colors.textSecondary}
            isCentered
            style={styles.columnHeading}
          >
            {t('common.fu', { fu })}
          </AppText>
        ))}
      </View>
      {HAN_ROWS.map(han => (
        <View key={han} style={styles.row}>
          <View style={styles.rowHeading} aria-hidden>
            <AppText variant="captionStrong" color={colors.textSecondary}>
              {t('common.han', { han })}
            </AppText>
          </View>
          {fuColumns.map(fu => renderCell({ han, fu }))}
        </View>
      ))}
    </View>
  );
}

export default memo(ScoreGrid);
