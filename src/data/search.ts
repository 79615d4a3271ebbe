import { LANGUAGES } from '../localization/languages';
import { YAKUMAN_HAN } from '../scoring/yaku/yakuDefinition';
import { createPhoneticKey, normalizeSearchText } from './normalizeSearchText';
import { stripTermMarkup } from './termMarkup';
import { TERMS, type Term } from './terms';
import { YAKU_ENTRIES, YAKU_GROUPS, type YakuEntry, type YakuGroup } from './yaku';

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

type Matcher = (key: string, queryKey: string) => boolean;

const isExactMatch: Matcher = (key, queryKey) => key === queryKey;
const isPrefixMatch: Matcher = (key, queryKey) => key.startsWith(queryKey);
const isSubstringMatch: Matcher = (key, queryKey) => key.includes(queryKey);

function rankEntries<Entry>(
  rows: readonly IndexRow<Entry>[],
  queryKey: string,
  matchers: readonly Matcher[],
): Entry[] {
  const rankedRows = matchers.flatMap(isMatch => [
    ...rows.filter(row => row.primaryKeys.some(key => isMatch(key, queryKey))),
    ...rows.filter(row => row.secondaryKeys.some(key => isMatch(key, queryKey))),
  ]);
  return [...new Set(rankedRows)].map(row => row.entry);
}

interface SearchStrategy {
  selectTexts(fields: SearchFields): [primaryTexts: string[], secondaryTexts: string[]];
  createKey(text: string): string;
  minKeyLength: number;
  /** Best match first. */
  matchers: readonly Matcher[];
}

const NAME_STRATEGY: SearchStrategy = {
  selectTexts: ({ names, aliases }) => [names, aliases],
  createKey: normalizeSearchText,
  minKeyLength: 1,
  matchers: [isExactMatch, isPrefixMatch, isSubstringMatch],
};

/** The first strategy that finds an entry gives the result. */
const STRATEGIES: readonly SearchStrategy[] = [
  NAME_STRATEGY,
  {
    selectTexts: ({ names, aliases }) => [names, aliases],
    createKey: text => createPhoneticKey(normalizeSearchText(text)),
    minKeyLength: MIN_FALLBACK_KEY_LENGTH,
    // A phonetic key is short enough to occur inside unrelated words: "call" in "identical".
    matchers: [isExactMatch, isPrefixMatch],
  },
  {
    selectTexts: ({ descriptions }) => [descriptions.map(stripTermMarkup), []],
    createKey: normalizeSearchText,
    minKeyLength: MIN_FALLBACK_KEY_LENGTH,
    matchers: [isSubstringMatch],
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

  function getIndex(strategy: SearchStrategy): IndexRow<Entry>[] {
    const rows = indexes.get(strategy) ?? buildIndex(strategy);
    indexes.set(strategy, rows);
    return rows;
  }

  function findMatches(query: string): Entry[] {
    for (const strategy of STRATEGIES) {
      const queryKey = strategy.createKey(query);
      const matches =
        queryKey.length >= strategy.minKeyLength
          ? rankEntries(getIndex(strategy), queryKey, strategy.matchers)
          : [];
      if (matches.length > 0) {
        return matches;
      }
    }
    return [];
  }

  /** Handles a phrase such as "what is dora", in which only one word is a name. */
  function findEntriesNamedByWords(query: string): Entry[] {
    const rows = getIndex(NAME_STRATEGY);
    const wordKeys = query.split(/\s+/).map(NAME_STRATEGY.createKey);
    return [...new Set(wordKeys.flatMap(wordKey => rankEntries(rows, wordKey, [isExactMatch])))];
  }

  return query => {
    if (isBlankQuery(query)) {
      return [...entries];
    }
    const matches = findMatches(query);
    return matches.length > 0 ? matches : findEntriesNamedByWords(query);
  };
}

const searchYakuText = createSearch(YAKU_ENTRIES, ({ text, kanji, reading, aliases }) => ({
  names: [...LANGUAGES.map(language => text[language].name), kanji, reading],
  aliases: [...LANGUAGES.map(language => text[language].plainName), ...aliases],
  descriptions: LANGUAGES.map(language => text[language].rule),
}));

function listGroupNames({ closedHan }: YakuGroup): string[] {
  return closedHan === YAKUMAN_HAN
    ? ['yakuman', '役満', 'やくまん']
    : ['han', '翻', '飜', 'はん'].map(unit => `${closedHan}${unit}`);
}

/**
 * Searches every language, best match first. A blank query returns every entry, and a value such
 * as "2 han" or "yakuman" returns its group.
 */
export function searchYaku(query: string): YakuEntry[] {
  const queryKey = normalizeSearchText(query);
  const namedGroup = YAKU_GROUPS.find(group => listGroupNames(group).includes(queryKey));
  return namedGroup ? namedGroup.entries : searchYakuText(query);
}

/** Searches every language, best match first. A blank query returns every term. */
export const searchTerms: Search<Term> = createSearch(TERMS, ({ text, aliases }) => ({
  names: LANGUAGES.map(language => text[language].title),
  aliases: [...LANGUAGES.map(language => text[language].subtitle), ...aliases],
  descriptions: LANGUAGES.map(language => text[language].body),
}));
