import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import ExampleHand from '../../components/mahjong/ExampleHand/ExampleHand';
import TermText from '../../components/mahjong/TermText/TermText';
import type { TileEmphasis } from '../../components/mahjong/TileView/TileView';
import Button from '../../components/ui/Button/Button';
import Card from '../../components/ui/Card/Card';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import VerdictCard from '../../components/ui/VerdictCard/VerdictCard';
import {
  getInvalidExample,
  getValidExample,
  getYakuEntry,
  type YakuExample,
} from '../../data/yaku';
import { useLanguage } from '../../localization/LanguageContext';
import type { RouteProps } from '../../navigation/routes';
import YakuHeading from './YakuHeading';

function getValidEmphasis(
  { markedTileIndexes }: YakuExample,
  tileIndex: number,
): TileEmphasis | undefined {
  if (markedTileIndexes.length === 0) {
    return undefined;
  }
  return markedTileIndexes.includes(tileIndex) ? 'highlighted' : 'dimmed';
}

function getInvalidEmphasis(example: YakuExample, tileIndex: number): TileEmphasis | undefined {
  return example.markedTileIndexes.includes(tileIndex) ? 'invalid' : undefined;
}

export default function YakuDetail({ navigation, route }: RouteProps<'YakuDetail'>): ReactElement {
  const { t } = useTranslation();
  const entry = getYakuEntry(route.params.yakuId);
  const { rule, validCaption, invalidReason } = entry.text[useLanguage()];
  const validExample = getValidExample(entry);
  const invalidExample = getInvalidExample(entry);

  function openResult(): void {
    const { hand, context, rules } = validExample;
    navigation.navigate('Result', { origin: 'example', hand, context, rules });
  }

  return (
    <Screen>
      <ScreenHeader title={t('learn.yaku.title')} />
      <ScreenScrollView>
        <FadeIn>
          <YakuHeading entry={entry} />
        </FadeIn>
        <FadeIn staggerIndex={1}>
          <Card>
            <TermText>{rule}</TermText>
          </Card>
        </FadeIn>
        <FadeIn staggerIndex={2}>
          <VerdictCard verdict="valid" title={t('learn.yaku.valid')}>
            <ExampleHand
              example={validExample}
              getEmphasis={tileIndex => getValidEmphasis(validExample, tileIndex)}
            />
            <TermText>{validCaption}</TermText>
            <Button
              label={t('learn.example.score')}
              variant="primary"
              isCompact
              onPress={openResult}
            />
          </VerdictCard>
        </FadeIn>
        <FadeIn staggerIndex={3}>
          <VerdictCard verdict="invalid" title={t('learn.yaku.invalid')}>
            <ExampleHand
              example={invalidExample}
              getEmphasis={tileIndex => getInvalidEmphasis(invalidExample, tileIndex)}
            />
            <TermText>{invalidReason}</TermText>
          </VerdictCard>
        </FadeIn>
      </ScreenScrollView>
    </Screen>
  );
}
