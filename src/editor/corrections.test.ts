import { generateMisreadScans } from '../../dev/hands/generateMisreadScans';
import { parseScannedDraft } from '../../dev/testing/drafts';
import { DEFAULT_RULES } from '../scoring/defaults';
import { formatTile } from '../scoring/notation';
import { suggestCorrections } from './corrections';
import { findDraftProblems } from './draft';
import { putTile } from './tileEdits';

function formatCorrections(notation) {
  return suggestCorrections(parseScannedDraft(notation), DEFAULT_RULES).map(
    ({ scannedTile, suggestedTile }) => `${formatTile(scannedTile)}>${formatTile(suggestedTile)}`,
  );
}

it('suggests only the uncertain tile when it has a correction', () => {
  expect(formatCorrections('12m ?2m 567m 345p 22s 67s +8s')).toEqual(['2m>3m']);
});

it('suggests several tiles when all confidences are equal', () => {
  expect(formatCorrections('122m 567m 345p 22s 67s +8s')).toEqual(['1m>2m', '2m>3m']);
});

it('corrects the winning tile', () => {
  expect(formatCorrections('123m 567m 345p EE 67s +9s')).toContain('9s>8s');
});

it('corrects a fifth copy', () => {
  expect(formatCorrections('1111m ?1m 3m 345p 22s 67s +8s')).toEqual(['1m>2m']);
});

it('suggests the red five when the plain fives are in use', () => {
  expect(formatCorrections('34m ?4m 555m 345p EE 67s +8s')).toEqual(['4m>0m']);
});

it('suggests the true tile first for at least 90% of uncertain one-rank misreads', () => {
  const scans = generateMisreadScans(1, 500, true);

  const hits = scans.filter(({ draft, rules, scannedCode, trueCode }) => {
    const [{ scannedTile, suggestedTile }] = suggestCorrections(draft, rules);
    return scannedTile.code === scannedCode && suggestedTile.code === trueCode;
  });

  expect(hits.length / scans.length).toBeGreaterThanOrEqual(0.9);
});

it('suggests only corrections that make the hand valid', () => {
  const problems = generateMisreadScans(2, 200, false).flatMap(({ draft, rules }) =>
    suggestCorrections(draft, rules).flatMap(({ slot, suggestedTile }) =>
      findDraftProblems(putTile(draft, slot, suggestedTile, rules), rules),
    ),
  );

  expect(problems).toEqual([]);
});

it('suggests one to three corrections when no tile is uncertain', () => {
  const counts = generateMisreadScans(3, 200, false).map(
    ({ draft, rules }) => suggestCorrections(draft, rules).length,
  );

  expect(new Set(counts)).toEqual(new Set([1, 2, 3]));
});
