import { parseScannedDraft } from '../../dev/testing/drafts';
import { DEFAULT_RULES } from '../scoring/defaults';
import { findDraftProblems } from './draft';
import { listTileWarnings } from './tileWarnings';

function getWarningsByIndex(notation) {
  const draft = parseScannedDraft(notation);
  const warnings = listTileWarnings(draft, findDraftProblems(draft, DEFAULT_RULES), DEFAULT_RULES);
  return Object.fromEntries([...warnings.entries()].filter(([, warning]) => warning));
}

it('marks only the tile of a suggested correction', () => {
  expect(getWarningsByIndex('12m ?2m 567m 345p 22s ?67s +8s')).toEqual({ 2: 'uncertain' });
});

it('marks the tile of a correction even if it was read with high confidence', () => {
  expect(getWarningsByIndex('123m 567m 345p 22s 67s +E')).toEqual({ 13: 'uncertain' });
});

it('marks every uncertain tile of a complete hand', () => {
  expect(getWarningsByIndex('123m 567m 345p 22s ?67s +8s')).toEqual({
    11: 'uncertain',
    12: 'uncertain',
  });
});

it('marks the unmatched tiles when no correction exists', () => {
  expect(getWarningsByIndex('123m 567m 345p 22s ES +W')).toEqual({
    11: 'invalid',
    12: 'invalid',
    13: 'invalid',
  });
});
