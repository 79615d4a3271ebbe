import { parseDraft, parseScannedDraft } from '../../dev/testing/drafts';
import { DEFAULT_RULES } from '../scoring/defaults';
import { findDraftProblems } from './draft';
import { AUTOMATIC_CURSOR } from './editorState';
import { getGuidance } from './guidance';

function getDraftGuidance(draft) {
  return getGuidance(
    { draft, cursor: AUTOMATIC_CURSOR },
    findDraftProblems(draft, DEFAULT_RULES),
    DEFAULT_RULES,
  );
}

it.each([
  ['123m', { id: 'hand' }],
  ['123m 567m 345p 22s 67s', { id: 'waits' }],
  ['129m 567m 345p 22s 67s', { id: 'noWaits' }],
  ['123m 567m 345p 22s 67s +8s', { id: 'dora' }],
  ['122m 567m 345p 22s 67s +8s', { problem: { id: 'noWinningShape' } }],
  ['5555m', { problem: { id: 'tooManyPlainFives' } }],
])('guides the picked hand %s with %j', (notation, expected) => {
  expect(getDraftGuidance(parseDraft(notation))).toMatchObject(expected);
});

it.each([
  ['1m', { problem: { id: 'missingTiles', count: 13 } }],
  ['123456789m 123456789p 123456789s EEE', { problem: { id: 'extraTiles', count: 16 } }],
  ['123m 567m 345p 22s 678s', { problem: { id: 'missingWinTile' } }],
  ['12m ?3m 567m 345p 22s 67s +8s', { id: 'uncertain' }],
  ['122m 567m 345p 22s 67s +8s', { kind: 'corrections' }],
  ['1111m 567m 345p 22s 67s +8s', { kind: 'quadOffer' }],
  ['11m 567m 345p 22s 67s +8s', { kind: 'pairOffer' }],
])('guides the scan %s with %j', (notation, expected) => {
  expect(getDraftGuidance(parseScannedDraft(notation))).toMatchObject(expected);
});

it('prefers the correction of an uncertain tile to a rule problem', () => {
  const draft = parseScannedDraft('555m ?5m 78m 345p 22s 67s +8s');

  expect(getDraftGuidance(draft).kind).toBe('corrections');
});
