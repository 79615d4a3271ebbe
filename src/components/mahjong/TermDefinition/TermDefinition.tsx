import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Term } from '../../../data/terms';
import { useLanguage } from '../../../localization/LanguageContext';
import { parseTiles } from '../../../scoring/notation';
import { colors } from '../../../styles/theme';
import AppText from '../../ui/AppText/AppText';
import TermText from '../TermText/TermText';
import TileGroup from '../TileGroup/TileGroup';
import styles from './TermDefinition.style';

const TILE_WIDTH = 31;

interface TermDefinitionProps {
  term: Term;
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
      {term.tiles && (
        <View style={styles.tiles}>
          {term.tiles.split(' ').map((notation, index) => (
            <TileGroup key={index} tiles={parseTiles(notation)} tileWidth={TILE_WIDTH} />
          ))}
        </View>
      )}
    </View>
  );
}
