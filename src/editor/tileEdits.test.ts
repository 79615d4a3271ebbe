import { formatDraft, formatTiles, parseDraft } from '../../dev/testing/drafts';
import { parseTiles } from '../scoring/notation';
import { EMPTY_DRAFT } from './draft';
import { clearSlot, makeWinTile } from './tileEdits';

it('returns the previous winning tile to the end of the hand', () => {
  expect(formatDraft(makeWinTile(parseDraft('123m 67s +8s'), 1))).toBe('13m678s +2m');
});

it('removes the ura indicator together with its dora indicator', () => {
  const draft = {
    ...EMPTY_DRAFT,
    doraIndicators: parseTiles('12m'),
    uraIndicators: parseTiles('34p'),
  };

  expect(formatTiles(clearSlot(draft, { area: 'doraIndicators', index: 0 }).uraIndicators)).toBe(
    '4p',
  );
});
