import type { TFunction } from 'i18next';

/** Skips each `false`, so that a caller can write `condition && sentence`. */
export function joinSentences(sentences: (string | false)[], t: TFunction): string {
  return sentences.filter(Boolean).join(t('result.sentenceSeparator'));
}
