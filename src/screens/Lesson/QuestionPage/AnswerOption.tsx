import type { ReactElement } from 'react';

import TileGroup from '../../../components/mahjong/TileGroup/TileGroup';
import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import type { LessonOption } from '../../../data/lessons';
import { useLanguage } from '../../../localization/LanguageContext';
import { joinTileNames } from '../../../localization/meldNames';
import { parseTiles } from '../../../scoring/notation';
import styles from './AnswerOption.style';

const SINGLE_TILE_WIDTH = 42;
const GROUP_TILE_WIDTH = 29;

interface AnswerOptionProps {
  option: LessonOption;
  isSelected: boolean;
  disabled: boolean;
  onPress(): void;
}

export default function AnswerOption({
  option,
  isSelected,
  disabled,
  onPress,
}: AnswerOptionProps): ReactElement {
  const language = useLanguage();
  const tiles = option.kind === 'tiles' ? parseTiles(option.tiles) : [];
  const label = option.kind === 'text' ? option.label[language] : joinTileNames(tiles, language);

  return (
    <AppPressable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      haptic={option.isCorrect ? 'confirmation' : 'rejection'}
      style={[styles.option, isSelected && (option.isCorrect ? styles.correct : styles.incorrect)]}
      disabled={disabled}
      onPress={onPress}
    >
      {option.kind === 'text' ? (
        <AppText variant="heading" isCentered>
          {label}
        </AppText>
      ) : (
        <TileGroup
          tiles={tiles}
          tileWidth={tiles.length === 1 ? SINGLE_TILE_WIDTH : GROUP_TILE_WIDTH}
        />
      )}
    </AppPressable>
  );
}
