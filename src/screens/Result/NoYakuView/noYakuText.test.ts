import { generateHands } from '../../../../dev/hands/generateHands';
import { createScoringInput } from '../../../../dev/hands/scoreNotation';
import { stripTermMarkup } from '../../../data/termMarkup';
import { i18n } from '../../../localization/i18n';
import { scoreHand } from '../../../scoring/scoreHand';
import { describeNearYaku, describeNoYakuReason } from './noYakuText';

function getTexts({ hand, context, rules }, language = 'en') {
  const result = scoreHand(hand, context, rules);
  const t = i18n.getFixedT(language);
  return {
    reason: stripTermMarkup(describeNoYakuReason(result, t, language)),
    nearYaku: result.nearYaku
      .map(nearYaku => describeNearYaku(nearYaku, hand.winTile, t, language))
      .join('\n'),
  };
}

it.each([
  ['needs riichi or a self-draw', '123m 456p 789s 24s 55p +3s'],
  ['open tanyao is off', '234m 456p 23s 55p chi:678s +4s'],
  ['The West wind set is not a yaku', '234m 456p 23s 55p pon:WWW +4s'],
  ['would score Pinfu, but it needs a closed hand', '123m 567m 78s 99p chi:456p +9s'],
  ['After a call, neither riichi nor a self-draw', '234m 888p 78s 55p pon:222s +9s'],
])('gives the reason "%s"', (expectedText, notation) => {
  const input = createScoringInput(notation, { rules: { openTanyao: false } });

  expect(getTexts(input).reason).toContain(expectedText);
});

it('says that the dora of the hand need a yaku', () => {
  const input = createScoringInput('123m 456p 789s 24s 55p +3s', { dora: '4p' });

  expect(getTexts(input).reason).toContain('Its 3 han of dora would count only with a yaku.');
});

it.each([
  ['The winning 3 of bamboo filled a gap.', '123m 456p 789s 24s 55p +3s'],
  ['Declaring riichi first would have won 1,300.', '123m 456p 789s 24s 55p +3s'],
  ['Drawing the same tile would have won 1,100.', '123m 456p 789s 24s 55p +3s'],
  ['The Red dragon pair adds fu.', '123m 456p 789s 23s RR +4s'],
  ['The Red dragon is only a pair.', '123m 456p 78s RR pon:222s +9s'],
  ['The 9 of bamboo blocks it. With the 6 of bamboo', '234m 888p 78s 55p pon:222s +9s'],
  ['The 9 of characters pair blocks it.', '234m 888p 78s 99m pon:222s +6s'],
  ['The 9 of characters in place of the 6 of characters', '123m 456m 78m 11p pon:999s +6m'],
])('describes a near yaku with "%s"', (expectedText, notation) => {
  expect(getTexts(createScoringInput(notation)).nearYaku).toContain(expectedText);
});

it.each(['en', 'ja'])(
  'resolves every message key and parameter of generated hands in %s',
  language => {
    const unresolvedTexts = generateHands(11, 1000)
      .filter(({ hand, context, rules }) => !scoreHand(hand, context, rules).valid)
      .flatMap(input => Object.values(getTexts(input, language)))
      .filter(text => /result\.|{{|false/.test(text));

    expect(unresolvedTexts).toEqual([]);
  },
);
