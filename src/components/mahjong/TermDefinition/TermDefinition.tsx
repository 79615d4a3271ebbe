import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Term } from '../../../data/terms';
import { useLanguage } from '../../../localization/LanguageContext';
import { parseTiles } from '../../../scoring/notation';
import { colors } from '../../../styles/theme';
import AppText from '../../ui/AppText/AppText';
import TermText from '../TermText/TermText';
import TileArrow from '../TileArrow/TileArrow';
import TileGroup from '../TileGroup/TileGroup';
import styles from './TermDefinition.style';

const TILE_WIDTH = 31;

interface TermDefinitionProps {
  term: Term;
}

function TermTiles({ term: { tiles, tileLayout } }: TermDefinitionProps): ReactElement | null {
  if (!tiles) {
    return null;
  }
  if (tileLayout === 'arrow') {
    const [source, target] = parseTiles(tiles);
    return (
      <TileArrow
        source={source}
        target={target}
        tileWidth={TILE_WIDTH}
        targetEmphasis="highlighted"
      />
    );
  }
  return (
    <View style={styles.tiles}>
      {tiles.split(' ').map((notation, index) => (
        <TileGroup
          key={index}
          tiles={parseTiles(notation)}
          tileWidth={TILE_WIDTH}
          meldType={tileLayout === 'called' ? 'pon' : null}
        />
      ))}
    </View>
  );
}

export default function TermDefinition({ term }: TermDefinitionProps): ReactElement {
  const { title, subtitle, body } = term.text[useLanguage()];

  return (
    <View style={styles.definition}>
      <View style={styles.heading}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText color={colors.textSecondary}>{subtitle}</AppText>
      </View>
      <TermText>{body}</TermText>
      <TermTiles term={term} />
    </View>
  );
}
