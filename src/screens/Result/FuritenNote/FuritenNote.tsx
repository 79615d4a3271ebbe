import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import TileView from '../../../components/mahjong/TileView/TileView';
import AppText from '../../../components/ui/AppText/AppText';
import Card from '../../../components/ui/Card/Card';
import type { ScoringInput } from '../../../scoring/types';
import { findWaits } from '../../../scoring/waits';
import { colors } from '../../../styles/theme';
import styles from './FuritenNote.style';

const TILE_WIDTH = 26;

interface FuritenNoteProps {
  input: ScoringInput;
}

function FuritenNote({ input: { hand, rules } }: FuritenNoteProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong">{t('result.furiten.title')}</AppText>
        <View style={styles.waits}>
          {findWaits(hand, rules).map(code => (
            <TileView key={code} tile={{ code, red: false }} width={TILE_WIDTH} />
          ))}
        </View>
      </View>
      <TermText variant="caption" color={colors.textSecondary}>
        {t('result.furiten.note')}
      </TermText>
    </Card>
  );
}

export default memo(FuritenNote);
