import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../components/mahjong/TermText/TermText';
import ThreePlayerPill from '../../components/mahjong/ThreePlayerPill/ThreePlayerPill';
import Button from '../../components/ui/Button/Button';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Pill from '../../components/ui/Pill/Pill';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import SectionHeading from '../../components/ui/SectionHeading/SectionHeading';
import SegmentedControl from '../../components/ui/SegmentedControl/SegmentedControl';
import { FU_GRIDS, type ScoreTableCell } from '../../data/scoreTable';
import type { RouteProps } from '../../navigation/routes';
import { useSettingsStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import CellSheet from './CellSheet/CellSheet';
import LimitList from './LimitList/LimitList';
import RulesNote from './RulesNote/RulesNote';
import ScoreGrid from './ScoreGrid/ScoreGrid';
import styles from './ScoreTable.style';

export default function ScoreTable({ navigation }: RouteProps<'ScoreTable'>): ReactElement {
  const { t } = useTranslation();
  const rules = useSettingsStore(state => state.rules);
  const [isDealer, setIsDealer] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  // The button answers the tap first; the 32 additional cells mount in the next render.
  const hasAllGrids = useDeferredValue(isExpanded);
  const [selectedCell, setSelectedCell] = useState<ScoreTableCell | null>(null);
  const tableProps = { isDealer, rules, onSelectCell: setSelectedCell };

  return (
    <Screen>
      <ScreenHeader title={t('learn.scoreTable.title')} />
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('learn.scoreTable.winner')}
          options={[
            { value: false, label: t('learn.scoreTable.nonDealer') },
            { value: true, label: t('learn.scoreTable.dealer') },
          ]}
          value={isDealer}
          onChange={setIsDealer}
        />
      </View>
      <ScreenScrollView>
        {(rules.players === 3 || rules.kiriageMangan) && (
          <View style={styles.rulePills}>
            {rules.players === 3 && <ThreePlayerPill />}
            {rules.kiriageMangan && (
              <Pill tone="accent" label={t('learn.scoreTable.rules.kiriageBadge')} />
            )}
          </View>
        )}
        <FadeIn style={styles.section}>
          <SectionHeading
            title={t('learn.scoreTable.commonTitle')}
            detail={t('learn.scoreTable.tapHint')}
          />
          <ScoreGrid fuColumns={FU_GRIDS.common} {...tableProps} />
          <TermText variant="caption" color={colors.textSecondary}>
            {t(isDealer ? 'learn.scoreTable.legend.dealer' : 'learn.scoreTable.legend.nonDealer')}
          </TermText>
          <Button
            label={t(isExpanded ? 'learn.scoreTable.hideAllFu' : 'learn.scoreTable.showAllFu')}
            icon={isExpanded ? ChevronUp : ChevronDown}
            variant="text"
            isCompact
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </FadeIn>
        {hasAllGrids && (
          <FadeIn style={styles.expandedSection}>
            <SectionHeading title={t('learn.scoreTable.lowFuTitle')} />
            <ScoreGrid fuColumns={FU_GRIDS.low} {...tableProps} />
            <SectionHeading
              title={t('learn.scoreTable.highFuTitle')}
              style={styles.highFuHeading}
            />
            <ScoreGrid fuColumns={FU_GRIDS.high} {...tableProps} />
            <ScoreGrid fuColumns={FU_GRIDS.highest} {...tableProps} />
          </FadeIn>
        )}
        <FadeIn staggerIndex={1} style={styles.section}>
          <SectionHeading title={t('learn.scoreTable.limitsTitle')} />
          <LimitList {...tableProps} />
        </FadeIn>
        <RulesNote rules={rules} onOpenSettings={() => navigation.navigate('Settings')} />
      </ScreenScrollView>
      {selectedCell && (
        <CellSheet
          cell={selectedCell}
          isDealer={isDealer}
          rules={rules}
          onDismissed={() => setSelectedCell(null)}
          onScoreExample={({ hand, context }) =>
            navigation.push('Result', { origin: 'example', hand, context, rules })
          }
        />
      )}
    </Screen>
  );
}
