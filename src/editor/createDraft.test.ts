import { formatDraft, parseScan, parseScannedDraft } from '../../dev/testing/drafts';
import { createRules } from '../scoring/defaults';
import { createDraftFromScan } from './createDraft';

it('keeps the photographed order', () => {
  expect(formatDraft(parseScannedDraft('91s ^5p E 32m'))).toBe('91sE32m +5p');
});

it.each([
  ['12m +3m', 'tsumo'],
  ['12m ^3m', 'ron'],
])('presets the win type of %s as %s', (notation, expected) => {
  expect(parseScannedDraft(notation).answers.winType).toBe(expected);
});

it.each(['123m', '1m +23m', '1m ^2m +3m'])('chooses no winning tile for %s', notation => {
  expect(formatDraft(parseScannedDraft(notation))).toBe('123m');
});

it('reads a red five as plain when redDora is off', () => {
  expect(formatDraft(createDraftFromScan(parseScan('406p'), createRules({ redDora: false })))).toBe(
    '456p',
  );
});
