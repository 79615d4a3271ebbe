import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TileArrow from '../../../components/mahjong/TileArrow/TileArrow';
import AppText from '../../../components/ui/AppText/AppText';
import type { LessonDoraPair } from '../../../data/lessons';
import { parseTile } from '../../../scoring/notation';
import { colors } from '../../../styles/theme';
import styles from './DoraPicture.style';
import { fitTileWidthToHeight, LABEL_HEIGHT, ROW_GAP, type PictureSize } from './pictureLayout';

/** A tile plus the arrow, which centres each label above its column of tiles. */
const LABEL_WIDTH_IN_TILES = 1.6;

interface DoraPictureProps {
  pairs: readonly LessonDoraPair[];
  size: PictureSize;
}

export default function DoraPicture({ pairs, size }: DoraPictureProps): ReactElement {
  const { t } = useTranslation();
  const tileWidth = fitTileWidthToHeight(size.height - LABEL_HEIGHT - ROW_GAP, pairs.length);
  const labelStyle = { minWidth: tileWidth * LABEL_WIDTH_IN_TILES };

  return (
    <View style={styles.pairs}>
      <View style={styles.labels}>
        <AppText variant="captionStrong" isCentered style={labelStyle}>
          {t('learn.lesson.indicator')}
        </AppText>
        <AppText variant="captionStrong" color={colors.accent} isCentered style={labelStyle}>
          {t('learn.lesson.dora')}
        </AppText>
      </View>
      {pairs.map(({ indicator, dora }) => (
        <TileArrow
          key={indicator}
          source={parseTile(indicator)}
          target={parseTile(dora)}
          tileWidth={tileWidth}
          targetEmphasis="highlighted"
        />
      ))}
    </View>
  );
}
