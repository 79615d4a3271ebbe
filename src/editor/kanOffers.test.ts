import { formatDraft, formatTiles, parseDraft, parseScannedDraft } from '../../dev/testing/drafts';
import { DEFAULT_RULES } from '../scoring/defaults';
import { parseTiles } from '../scoring/notation';
import { acceptKanOffer, findKanOffers } from './kanOffers';

function formatOffers(notation) {
  const { quads, pairs } = findKanOffers(parseScannedDraft(notation), DEFAULT_RULES);
  return [...quads, ...pairs].map(formatTiles);
}

it.each([
  [15, '1111m 567m 345p 22s 67s +8s', ['1111m']],
  [16, '1111m 7777m 345p 22s 67s +8s', ['1111m', '7777m']],
  [17, '1111m 7777m 3333p 22s 67s +8s', ['1111m', '7777m', '3333p']],
  [18, '1111m 7777m 3333p EEEE 2s +2s', ['1111m', '7777m', '3333p', 'EEEE']],
])('offers the kans of a scan of %i tiles', (_tileCount, notation, expected) => {
  expect(formatOffers(notation)).toEqual(expected);
});

it('omits four equal tiles that the hand needs as a triplet and a sequence', () => {
  expect(formatOffers('111123m 9999p 22s 67s +8s')).toEqual(['9999p']);
});

it('still offers a kan when another tile is misread', () => {
  expect(formatOffers('122m 567m 9999p 22s 67s +8s')).toEqual(['9999p']);
});

it('offers a closed kan on each pair that completes a short scan', () => {
  expect(formatOffers('112233m 99p 22s 67s +8s')).toEqual(['99p', '22s']);
});

it('finds an open kan and a closed kan that together read as 14 tiles', () => {
  expect(formatOffers('123m 456p EEEE 99p 2s +2s')).toEqual(['EEEE', '99p']);
});

it('offers no closed kan on the pairs of a picked hand', () => {
  expect(findKanOffers(parseDraft('112233m 99p 22s 67s +8s'), DEFAULT_RULES).pairs).toEqual([]);
});

it('includes the red five in a closed kan made from two plain fives', () => {
  expect(
    formatDraft(acceptKanOffer(parseDraft('55p'), parseTiles('55p'), 'kan_closed', DEFAULT_RULES)),
  ).toBe('kan_closed:0555p');
});
