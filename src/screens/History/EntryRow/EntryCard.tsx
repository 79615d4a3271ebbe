import Camera from 'lucide-react-native/icons/camera';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import Icon from '../../../components/ui/Icon/Icon';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { formatPoints } from '../../../localization/formatPoints';
import { useLanguage } from '../../../localization/LanguageContext';
import { formatHandValue } from '../../../localization/scoreLabels';
import type { HistoryEntry } from '../../../store/history/historyEntry';
import { colors } from '../../../styles/theme';
import HandThumbnail from '../HandThumbnail/HandThumbnail';
import styles from './EntryRow.style';
import { formatYakuSummary } from './formatYakuSummary';

const SOURCE_ICONS = { camera: Camera, manual: LayoutGrid } as const;

interface EntryCardProps {
  entry: HistoryEntry;
  time: string;
  onPress(): void;
  /** Called for the screen reader's Delete action, which replaces the swipe. */
  onDelete(): void;
}

export default function EntryCard({
  entry,
  time,
  onPress,
  onDelete,
}: EntryCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { cardContentWidth } = useScreenLayout();
  const { hand, rules, result } = entry;
  const yaku = formatYakuSummary(result.yaku, language);
  const points = formatPoints(result.points);
  const playerLabels = rules.players === 3 ? [t('history.threePlayers')] : [];
  const details = [time, formatHandValue(result, t), ...playerLabels].join(' · ');
  const source = t(`history.sources.${entry.source}`);

  return (
    <AppPressable
      aria-label={t('history.entryLabel', { yaku, points, details, source })}
      accessibilityActions={[{ name: 'delete', label: t('history.delete') }]}
      onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && onDelete()}
      onPress={onPress}
    >
      <Card style={styles.card}>
        <View>
          <View style={styles.summary}>
            <AppText variant="heading" style={styles.flexibleText}>
              {yaku}
            </AppText>
            <AppText variant="figure" color={colors.accent}>
              {points}
            </AppText>
          </View>
          <View style={styles.details}>
            <Icon icon={SOURCE_ICONS[entry.source]} size={14} color={colors.textSecondary} />
            <AppText variant="caption" color={colors.textSecondary} style={styles.flexibleText}>
              {details}
            </AppText>
          </View>
        </View>
        <HandThumbnail hand={hand} width={cardContentWidth} />
      </Card>
    </AppPressable>
  );
}
