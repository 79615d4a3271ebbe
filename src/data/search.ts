import { LANGUAGES } from '../localization/languages';
import { createPhoneticKey, normalizeSearchText } from './normalizeSearchText';
import { stripTermMarkup } from './termMarkup';
import { TERMS, type Term } from './terms';
import { YAKU_ENTRIES, type YakuEntry } from './yaku';

/** A shorter key occurs by accident in most entries, so only the literal search uses one. */
const MIN_FALLBACK_KEY_LENGTH = 2;

interface SearchFields {
  names: string[];
  aliases: string[];
  descriptions: string[];
}

interface IndexRow<Entry> {
  entry: Entry;
  primaryKeys: string[];
  secondaryKeys: string[];
}

type Search<Entry> = (query: string) => Entry[];

/** Best match first. */
const MATCHERS: readonly ((key: string, queryKey: string) => boolean)[] = [
  (key, queryKey) => key === queryKey,
  (key, queryKey) => key.startsWith(queryKey),
  (key, queryKey) => key.includes(queryKey),
];

function rankEntries<Entry>(rows: readonly IndexRow<Entry>[], queryKey: string): Entry[] {
  const rankedRows = MATCHERS.flatMap(isMatch => [
    ...rows.filter(row => row.primaryKeys.some(key => isMatch(key, queryKey))),
    ...rows.filter(row => row.secondaryKeys.some(key => isMatch(key, queryKey))),
  ]);
  return [...new Set(rankedRows)].map(row => row.entry);
}

interface SearchStrategy {
  selectTexts(fields: SearchFields): [primaryTexts: string[], secondaryTexts: string[]];
  createKey(text: string): string;
  minKeyLength: number;
}

/** The first strategy that finds an entry gives the result. */
const STRATEGIES: readonly SearchStrategy[] = [
  {
    selectTexts: ({ names, aliases }) => [names, aliases],
    createKey: normalizeSearchText,
    minKeyLength: 1,
  },
  {
    selectTexts: ({ names, aliases }) => [names, aliases],
    createKey: text => createPhoneticKey(normalizeSearchText(text)),
    minKeyLength: MIN_FALLBACK_KEY_LENGTH,
  },
  {
    selectTexts: ({ descriptions }) => [descriptions.map(stripTermMarkup), []],
    createKey: normalizeSearchText,
    minKeyLength: MIN_FALLBACK_KEY_LENGTH,
  },
];

export function isBlankQuery(query: string): boolean {
  return normalizeSearchText(query) === '';
}

function createSearch<Entry>(
  entries: readonly Entry[],
  getFields: (entry: Entry) => SearchFields,
): Search<Entry> {
  // Each index is built on first use, so that importing this module costs nothing at start-up.
  const indexes = new Map<SearchStrategy, IndexRow<Entry>[]>();

  function buildIndex({ selectTexts, createKey }: SearchStrategy): IndexRow<Entry>[] {
    return entries.map(entry => {
      const [primaryTexts, secondaryTexts] = selectTexts(getFields(entry));
      return {
        entry,
        primaryKeys: primaryTexts.map(createKey),
        secondaryKeys: secondaryTexts.map(createKey),
      };
    });
  }

  return query => {
    if (isBlankQuery(query)) {
      return [...entries];
    }
    for (const strategy of STRATEGIES) {
      const queryKey = strategy.createKey(query);
      const rows = indexes.get(strategy) ?? buildIndex(strategy);
      indexes.set(strategy, rows);
      const matches = queryKey.length >= strategy.minKeyLength ? rankEntries(rows, queryKey) : [];
      if (matches.length > 0) {
        return matches;
      }
    }
    return [];
  };
}

/** Searches every language, best match first. A blank query returns every entry. */
export const searchYaku: Search<YakuEntry> = createSearch(
  YAKU_ENTRIES,
  ({ text, kanji, reading, aliases }) => ({
    names: [...LANGUAGES.map(language => text[language].name), kanji, reading],
    aliases: [...LANGUAGES.map(language => text[language].plainName), ...aliases],
    descriptions: LANGUAGES.map(language => text[language].rule),
  }),
);

/** Searches every language, best match first. A blank query returns every term. */
export const searchTerms: Search<Term> = createSearch(TERMS, ({ text, aliases }) => ({
  names: LANGUAGES.map(language => text[language].title),
  aliases: [...LANGUAGES.map(language => text[language].subtitle), ...aliases],
  descriptions: LANGUAGES.map(language => text[language].body),
}));
