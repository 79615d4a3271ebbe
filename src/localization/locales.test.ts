import { parseTermMarkup } from '../data/termMarkup';
import { TERM_IDS } from '../data/terms';
import en from './locales/en';
import ja from './locales/ja';

function flattenMessages(messages, prefix = '') {
  return Object.entries(messages).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [{ key: prefix + name, text: value }]
      : flattenMessages(value, `${prefix}${name}.`),
  );
}

/** Japanese has no singular plural form. */
function getParametersByKey(messages) {
  const entries = flattenMessages(messages)
    .filter(({ key }) => !key.endsWith('_one'))
    .map(({ key, text }) => [key, new Set(text.match(/{{\w+}}/g))]);
  return Object.fromEntries(entries);
}

it('has the same keys and parameters in English and Japanese', () => {
  expect(getParametersByKey(ja)).toEqual(getParametersByKey(en));
});

it('links only to glossary terms', () => {
  const unknownLinks = flattenMessages({ en, ja })
    .flatMap(({ text }) => parseTermMarkup(text))
    .filter(({ termId }) => termId && !TERM_IDS.includes(termId));

  expect(unknownLinks).toEqual([]);
});
