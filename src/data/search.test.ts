import { LANGUAGES } from '../localization/languages';
import { searchTerms, searchYaku } from './search';
import { TERMS } from './terms';
import { YAKU_ENTRIES } from './yaku';

describe.each([
  ['searchYaku', searchYaku],
  ['searchTerms', searchTerms],
])('%s', (_name, searchEntries) => {
  it.each([
    'Riichi',
    ' RIICHI ',
    'ｒｉｉｃｈｉ',
    'reach',
    'リーチ',
    'りーち',
    'ﾘｰﾁ',
    '立直',
    'rīchi',
    'rii-chi',
    'rii chi',
    'riiti',
    'りいち',
    '　リーチ　',
    'riichi?',
    '“riichi”',
    '「リーチ」',
    'りーち。',
    'what is riichi',
  ])('ranks riichi first for "%s"', query => {
    expect(searchEntries(query)[0].id).toBe('riichi');
  });

  it.each(['', '  '])('returns every entry for the blank query "%s"', query => {
    expect(searchEntries(query)).toHaveLength(38);
  });

  it.each(['(', '*', '.*', '[', '\\', 'r.+chi', '(han)'])('treats "%s" as plain text', query => {
    expect(searchEntries(query)).toEqual([]);
  });

  it.each(['zzz', 'aaa', 'poker'])('finds nothing for "%s"', query => {
    expect(searchEntries(query)).toEqual([]);
  });
});

describe('searchYaku', () => {
  it.each([
    ['all simples', 'tanyao'],
    ['断幺九', 'tanyao'],
    ['たんｙ', 'tanyao'],
    ['ﾋﾟﾝﾌ', 'pinfu'],
    ['pinhu', 'pinfu'],
    ['īpēkō', 'iipeikou'],
    ['いーぺいこう', 'iipeikou'],
    ['ryampeiko', 'ryanpeikou'],
    ['chitoitsu', 'chiitoitsu'],
    ['tiitoitu', 'chiitoitsu'],
    ['sansyoku', 'sanshokuDoujun'],
    ['san-shoku dōkō', 'sanshokuDoukou'],
    ['ittsuu', 'ittsu'],
    ["hon'itsu", 'honitsu'],
    ['ホーテイ', 'houtei'],
    ['suu ankou', 'suuankou'],
    ['国士', 'kokushi'],
  ])('ranks the match for "%s" first: %s', (query, expected) => {
    expect(searchYaku(query)[0].id).toBe(expected);
  });

  it('ranks an exact name above a name that contains it', () => {
    expect(searchYaku('riichi').map(entry => entry.id)).toEqual(['riichi', 'doubleRiichi']);
  });

  it.each([
    ['yakuman', 12],
    ['役満', 12],
    ['2 han', 11],
    ['３翻', 3],
  ])('returns the group of "%s", which has %d yaku', (query, expectedCount) => {
    expect(searchYaku(query)).toHaveLength(expectedCount);
  });

  it('does not match a phonetic key inside an unrelated word', () => {
    expect(searchYaku('call').map(entry => entry.id)).not.toContain('iipeikou');
  });

  it('searches the rules when no name matches', () => {
    expect(searchYaku('25 fu').map(entry => entry.id)).toEqual(['chiitoitsu']);
  });

  it.each(LANGUAGES)('ranks every yaku first for its own names in %s', language => {
    const misrankedEntries = YAKU_ENTRIES.filter(({ id, text }) =>
      [text[language].name, text[language].plainName].some(name => searchYaku(name)[0].id !== id),
    );

    expect(misrankedEntries).toEqual([]);
  });
});

describe('searchTerms', () => {
  it.each([
    ['self draw', 'tsumo'],
    ['tempai', 'tenpai'],
    ['dragons', 'dragon'],
    ['honours', 'honor'],
    ['kans', 'kan'],
    ['point sticks', 'pointStick'],
    ['red fives', 'redDora'],
    ['chow', 'chi'],
    ['bam', 'suit'],
    ['east round', 'roundWind'],
    ['haneman', 'mangan'],
    ['こうつ', 'triplet'],
    ['カンチャン', 'wait'],
  ])('ranks the match for "%s" first: %s', (query, expected) => {
    expect(searchTerms(query)[0].id).toBe(expected);
  });

  it.each(LANGUAGES)('ranks every term first for its own titles in %s', language => {
    const misrankedTerms = TERMS.filter(({ id, text }) =>
      [text[language].title, text[language].subtitle].some(name => searchTerms(name)[0].id !== id),
    );

    expect(misrankedTerms).toEqual([]);
  });
});
