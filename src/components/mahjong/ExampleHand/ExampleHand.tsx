import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Example } from '../../../data/example';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import AppText from '../../ui/AppText/AppText';
import Pill from '../../ui/Pill/Pill';
import HandView from '../HandView/HandView';
import TileView, { type TileEmphasis } from '../TileView/TileView';
import styles from './ExampleHand.style';
import { formatWinType, listSituationLabels, listWindLabels } from './situationLabels';

const MAX_TILE_WIDTH = 34;
const WIN_TILE_WIDTH = 21;
/** Leaves a visible gap between two outlined sets. */
const OUTLINED_SET_GAP = 11;

interface ExampleHandProps {
  example: Example;
  getEmphasis?(tileIndex: number): TileEmphasis | undefined;
}

/** An example's tiles above its winning tile and situation. It is sized for a Card. */
export default function ExampleHand({ example, getEmphasis }: ExampleHandProps): ReactElement {
  const { t } = useTranslation();
  const { cardContentWidth } = useScreenLayout();

  return (
    <View style={styles.example}>
      <HandView
        hand={example.hand}
        sets={example.groups}
        width={cardContentWidth}
        maxTileWidth={MAX_TILE_WIDTH}
        preferredRowCount={2}
        setGap={OUTLINED_SET_GAP}
        getEmphasis={getEmphasis}
      />
      <View style={styles.situation}>
        <View style={styles.winTile}>
          <TileView tile={example.hand.winTile} width={WIN_TILE_WIDTH} />
          <AppText variant="captionStrong">{formatWinType(example.context, t)}</AppText>
        </View>
        {listSituationLabels(example.context, t).map(label => (
          <Pill key={label} tone="accent" label={label} />
        ))}
        {listWindLabels(example, t).map(label => (
          <Pill key={label} label={label} />
        ))}
      </View>
    </View>
  );
}
