import { LANGUAGES } from '../localization/languages';
import { parseTiles } from '../scoring/notation';
import { parseTermMarkup } from './termMarkup';
import { getTerm, TERM_IDS, TERMS } from './terms';

it('has 38 different terms', () => {
  expect(new Set(TERM_IDS).size).toBe(38);
});

it('has one entry per term id', () => {
  expect(TERMS.map(term => term.id)).toEqual(TERM_IDS);
});

it('returns a term by its id', () => {
  expect(getTerm('tsumo').text.en.title).toBe('Self-draw');
});

it('writes every tile group in valid notation', () => {
  const groups = TERMS.flatMap(term => term.tiles ?? []);

  expect(() => groups.map(parseTiles)).not.toThrow();
});

describe.each(LANGUAGES)('in %s', language => {
  it('links no term to itself', () => {
    const selfLinkingTerms = TERMS.filter(({ id, text }) =>
      parseTermMarkup(text[language].body).some(segment => segment.termId === id),
    );

    expect(selfLinkingTerms).toEqual([]);
  });

  it('keeps every body to the three sentences that fit a tooltip', () => {
    const longTerms = TERMS.filter(
      ({ text }) => text[language].body.match(/。|\.( |$)/g).length > 3,
    );

    expect(longTerms).toEqual([]);
  });
});
