import { scoreNoYaku } from '../../../dev/hands/scoreNotation';

describe('the reason', () => {
  it.each([
    [{ id: 'closedRonWithoutRiichi' }, '123m 456p 789s 24s 55p +3s', {}],
    [{ id: 'openTanyaoDisabled' }, '456p 678s 23s 55p chi:234m +4s', { openTanyao: false }],
    [{ id: 'guestWind', code: 'W', tileIdx: [10, 11, 12] }, '123m 789s 23s 55p pon:WWW +4s', {}],
    [{ id: 'yakuRemovedByCall', yakuId: 'pinfu' }, '456p 789s 23s 55p chi:123m +4s', {}],
    [{ id: 'yakuRemovedByCall', yakuId: 'iipeikou' }, '123m 999s 23s 55p chi:123m +4s', {}],
    [{ id: 'yakuRemovedByCall', yakuId: 'suuankou' }, '112233m 999s 5p chi:123m +5p', {}],
    [{ id: 'openHandWithoutPattern', tileIdx: [10, 11, 12] }, '456p 789s 23s 55p pon:111m +4s', {}],
  ])('is %j for %s', (expected, notation, rules) => {
    expect(scoreNoYaku(notation, { rules }).noYakuReason).toMatchObject(expected);
  });

  it('is that a call removed menzen tsumo for an open tsumo', () => {
    const { noYakuReason } = scoreNoYaku('456p 789s 23s 55p pon:111m +4s', { winType: 'tsumo' });

    expect(noYakuReason).toMatchObject({ id: 'yakuRemovedByCall', yakuId: 'menzenTsumo' });
  });
});

describe('near yaku', () => {
  it.each([
    [
      'a value pair blocks pinfu',
      '123m 456p 789s 23s RR +4s',
      { id: 'pinfu', cause: 'pinfuPair', code: 'R', tileIdx: [11, 12], points: 1000 },
    ],
    [
      'one terminal blocks tanyao',
      '789m 456p 23s 55p pon:777s +4s',
      { id: 'tanyao', cause: 'blockingTile', code: '9m', replacement: '6m', tileIdx: [2] },
    ],
    [
      'the winning tile blocks tanyao',
      '678m 456p 23s 55p pon:777s +1s',
      { id: 'tanyao', cause: 'blockingTile', code: '1s', replacement: '4s', tileIdx: [13] },
    ],
    [
      'a called terminal blocks tanyao',
      '777s 456p 23s 55p chi:789m +4s',
      { id: 'tanyao', cause: 'blockingTile', code: '9m', replacement: '6m', tileIdx: [12] },
    ],
    [
      'the pair blocks honitsu',
      '123m 567m 78m 55p pon:222m +9m',
      { id: 'honitsu', cause: 'blockingTile', code: '5p', tileIdx: [8, 9] },
    ],
    [
      'ittsu lacks one tile',
      '123m 456m 678m 5p pon:999s +5p',
      { id: 'ittsu', cause: 'missingTile', code: '6m', replacement: '9m' },
    ],
    [
      'sanshoku lacks one tile',
      '123m 123p 234s 5p pon:999s +5p',
      { id: 'sanshokuDoujun', cause: 'missingTile', code: '4s', replacement: '1s', tileIdx: [8] },
    ],
    [
      'a dragon pair is not a triplet',
      '456p 789s 23s RR pon:111m +4s',
      { id: 'yakuhai', cause: 'pairNotTriplet', code: 'R', tileIdx: [8, 9] },
    ],
    [
      'ron opened the third triplet',
      '111m 444p 99s 22s chi:567m +9s',
      { id: 'sanankou', cause: 'notSelfDrawn', points: 3200 },
    ],
    [
      'a call ruled out riichi',
      '456p 789s 23s 55p pon:111m +4s',
      { id: 'riichi', cause: 'openHand', tileIdx: [10, 11, 12], points: 1300 },
    ],
  ])('reports that %s', (_description, notation, expected) => {
    expect(scoreNoYaku(notation).nearYaku).toContainEqual(expect.objectContaining(expected));
  });

  it.each([
    ['78s 55s chi:567p chi:234m chi:678m +9s', { id: 'tanyao', code: '9s', replacement: '6s' }],
    ['789s 55p RR chi:123m chi:456m +5p', { id: 'yakuhai', code: '5p', replacement: 'R' }],
    ['999s 78m 55p chi:123m chi:456m +6m', { id: 'ittsu', code: '6m', replacement: '9m' }],
  ])('lists first the yaku of the other wait for the open tsumo %s', (notation, expected) => {
    const { nearYaku } = scoreNoYaku(notation, { winType: 'tsumo' });

    expect(nearYaku[0]).toMatchObject({ ...expected, tileIdx: [13] });
  });

  it('lists a value pair before the yaku that a call removed', () => {
    const { nearYaku } = scoreNoYaku('456p 789s 23s RR pon:111m +4s', { winType: 'tsumo' });

    expect(nearYaku.map(({ id }) => id)).toEqual(['yakuhai', 'menzenTsumo', 'riichi']);
  });

  it('does not suggest a tile whose four copies are visible', () => {
    const { nearYaku } = scoreNoYaku('789m 456p 23s 55p kan_open:6666m +4s');

    expect(nearYaku.map(({ id }) => id)).toEqual(['riichi']);
  });
});
