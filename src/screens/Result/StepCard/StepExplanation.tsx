import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import TermText from '../../../components/mahjong/TermText/TermText';
import TileArrow from '../../../components/mahjong/TileArrow/TileArrow';
import Button from '../../../components/ui/Button/Button';
import { useRequiredContext } from '../../../services/useRequiredContext';
import { ScrollIntoViewContext } from '../ResultLayout/ScrollIntoViewContext';
import type { StepItem } from '../steps/stepTypes';
import styles from './StepExplanation.style';

const TILE_WIDTH = 26;

interface StepExplanationProps {
  item: StepItem;
}

export default function StepExplanation({ item }: StepExplanationProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scrollIntoView = useRequiredContext(ScrollIntoViewContext);
  const viewRef = useRef<View>(null);
  const { title, explanation, indicatedDora = [], yakuId } = item;

  return (
    <View ref={viewRef} onLayout={() => scrollIntoView(viewRef.current)}>
      <TermText variant="caption" style={!yakuId && styles.paragraph}>
        {explanation}
      </TermText>
      {indicatedDora.length > 0 && (
        <View style={styles.indicators}>
          {indicatedDora.map(({ indicator, dora, isHeld }, index) => (
            <TileArrow
              key={index}
              source={indicator}
              target={dora}
              tileWidth={TILE_WIDTH}
              targetEmphasis={isHeld ? 'highlighted' : 'dimmed'}
            />
          ))}
        </View>
      )}
      {yakuId && (
        <Button
          variant="text"
          isCompact
          icon={BookOpen}
          label={t('result.actions.openYaku', { name: title })}
          style={styles.link}
          onPress={() => navigation.navigate('YakuDetail', { yakuId })}
        />
      )}
    </View>
  );
}
