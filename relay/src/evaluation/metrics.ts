import { formatTile } from '../../../src/scoring/notation';
import type { Tile } from '../../../src/scoring/types';

interface TileComparison {
  matchedCount: number;
  missedCodes: string[];
  extraCodes: string[];
}

export interface PhotoResult extends TileComparison {
  file: string;
  latencyMs: number;
  errorMessage: string | null;
}

/** Compares as multisets, in which a red five differs from a plain five. */
export function compareReading(expected: Tile[], actual: Tile[]): TileComparison {
  const extraCodes = actual.map(formatTile);
  const missedCodes: string[] = [];
  for (const code of expected.map(formatTile)) {
    const index = extraCodes.indexOf(code);
    if (index === -1) {
      missedCodes.push(code);
    } else {
      extraCodes.splice(index, 1);
    }
  }
  return { matchedCount: expected.length - missedCodes.length, missedCodes, extraCodes };
}

/** A misread tile is both missed and extra, but takes one correction. */
function countCorrections({ missedCodes, extraCodes }: TileComparison): number {
  return Math.max(missedCodes.length, extraCodes.length);
}

function describeOutcome(result: PhotoResult): string {
  if (result.errorMessage !== null) {
    return `failed: ${result.errorMessage}`;
  }
  return countCorrections(result) === 0
    ? 'exact'
    : `missed [${result.missedCodes.join(' ')}], extra [${result.extraCodes.join(' ')}]`;
}

export function formatPhotoResult(result: PhotoResult): string {
  return `${result.file}  ${result.latencyMs} ms  ${describeOutcome(result)}`;
}

function formatRatio(count: number, total: number): string {
  return `${((100 * count) / total).toFixed(1)}% (${count} of ${total})`;
}

function formatLatency(results: PhotoResult[]): string {
  if (results.length === 0) {
    return 'no successful calls';
  }
  const latenciesMs = results
    .map(result => result.latencyMs)
    .sort((first, second) => first - second);
  const medianMs = latenciesMs[Math.ceil(latenciesMs.length / 2) - 1];
  return `median ${medianMs} ms, maximum ${latenciesMs.at(-1)} ms`;
}

/** A failed call counts against accuracy and is excluded from latency. */
export function formatSummary(results: PhotoResult[]): string {
  const matchedCount = results.reduce((sum, result) => sum + result.matchedCount, 0);
  const correctionCount = results.reduce((sum, result) => sum + countCorrections(result), 0);
  const exactCount = results.filter(result => countCorrections(result) === 0).length;
  const successfulResults = results.filter(result => result.errorMessage === null);
  return [
    `Tile accuracy: ${formatRatio(matchedCount, matchedCount + correctionCount)}`,
    `Exact hands: ${formatRatio(exactCount, results.length)}`,
    `Failed calls: ${formatRatio(results.length - successfulResults.length, results.length)}`,
    `Latency: ${formatLatency(successfulResults)}`,
  ].join('\n');
}
