import { LESSONS } from './lessons';
import { parseTermMarkup, stripTermMarkup } from './termMarkup';
import { TERM_IDS, TERMS } from './terms';
import { YAKU_ENTRIES } from './yaku';

const JAPANESE_PATTERN = /[ぁ-ヶ一-龯]/;

function collectLocalizedValues(value) {
  if (typeof value !== 'object' || value === null) {
    return [];
  }
  const isLocalized = 'en' in value || 'ja' in value;
  return isLocalized ? [value] : Object.values(value).flatMap(collectLocalizedValues);
}

function listFields(value) {
  return Object.entries(typeof value === 'string' ? { value } : value);
}

function listTexts(localizedValues, language) {
  return localizedValues.flatMap(value => listFields(value[language]).map(([, text]) => text));
}

function listKeys(localizedValues, language) {
  return localizedValues.map(value => listFields(value[language]).map(([key]) => key));
}

describe.each([
  ['terms', TERMS],
  ['yaku', YAKU_ENTRIES],
  ['lessons', LESSONS],
])('%s', (_name, entries) => {
  const localizedValues = collectLocalizedValues(entries);
  const englishTexts = listTexts(localizedValues, 'en');
  const japaneseTexts = listTexts(localizedValues, 'ja');
  const allTexts = [...englishTexts, ...japaneseTexts];

  it('have the same keys in both languages', () => {
    expect(listKeys(localizedValues, 'ja')).toEqual(listKeys(localizedValues, 'en'));
  });

  it('have English in every English text', () => {
    expect(englishTexts.filter(text => text === '' || JAPANESE_PATTERN.test(text))).toEqual([]);
  });

  it('have Japanese in every Japanese text', () => {
    expect(japaneseTexts.filter(text => !JAPANESE_PATTERN.test(text))).toEqual([]);
  });

  it('have no link without a term', () => {
    const links = allTexts.flatMap(parseTermMarkup).filter(segment => segment.termId);

    expect(links.filter(link => !TERM_IDS.includes(link.termId))).toEqual([]);
  });

  it('have no malformed link', () => {
    expect(allTexts.map(stripTermMarkup).filter(text => /[[\]]/.test(text))).toEqual([]);
  });
});
