const LATIN_DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const PLURAL_SUFFIX_PATTERN = /([a-z]{3})s\b/g;
/** Latin letters that a Japanese IME has not yet converted to kana, as in `りーch`. */
const PENDING_ROMAJI_PATTERN = /([ぁ-ゖー])[a-z]{1,2}$/;
const SEPARATOR_PATTERN = /[\s\u2010-\u2015\-_/'‘’"“”.,?!・、。「」]/g;
const KATAKANA_PATTERN = /[ァ-ヶ]/g;
const KATAKANA_OFFSET = 'ア'.charCodeAt(0) - 'あ'.charCodeAt(0);

const SPELLING_REPLACEMENTS: readonly [RegExp, string][] = [
  // Kunrei-shiki and traditional Hepburn, to modified Hepburn.
  [/si/g, 'shi'],
  [/ti/g, 'chi'],
  [/tu/g, 'tsu'],
  [/zi/g, 'ji'],
  [/sy/g, 'sh'],
  [/ty/g, 'ch'],
  [/[jz]y/g, 'j'],
  [/(^|[^cs])hu/g, '$1fu'],
  [/m([bp])/g, 'n$1'],
  // Long vowels and double consonants in Latin letters.
  [/ou/g, 'o'],
  [/ei/g, 'e'],
  [/([a-z])\1+/g, '$1'],
  // Long vowels in kana.
  [/([おこそとのほもよろごぞどぼぽょ])[うお]/g, '$1'],
  [/([うくすつぬふむゆるぐずづぶぷゅ])う/g, '$1'],
  [/([えけせてねへめれげぜでべぺ])[いえ]/g, '$1'],
  [/([いきしちにひみりぎじぢびぴ])い/g, '$1'],
  [/([ぁ-ゖ])ー+/g, '$1'],
];

/** Removes differences of case, width, diacritics, plurals, punctuation and kana script. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .replace(LATIN_DIACRITIC_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(PLURAL_SUFFIX_PATTERN, '$1')
    .replace(PENDING_ROMAJI_PATTERN, '$1')
    .replace(SEPARATOR_PATTERN, '')
    .replace(KATAKANA_PATTERN, kana => String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET));
}

/** Maps the spellings of one Japanese word, such as `iipeikou` and `ipeko`, to one key. */
export function createPhoneticKey(normalizedText: string): string {
  return SPELLING_REPLACEMENTS.reduce(
    (key, [pattern, replacement]) => key.replace(pattern, replacement),
    normalizedText,
  );
}
