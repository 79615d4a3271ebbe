import { parseTiles } from '../../../src/scoring/notation';
import { compareReading, formatPhotoResult, formatSummary } from './metrics';

function createResult(expected, actual, overrides = {}) {
  const comparison = compareReading(parseTiles(expected), parseTiles(actual));
  return { file: 'hand.jpg', latencyMs: 900, errorMessage: null, ...comparison, ...overrides };
}

describe('formatPhotoResult', () => {
  it.each([
    ['ignores tile order', '123m', '312m', 'exact'],
    ['counts each copy of a tile', '111m', '11m', 'missed [1m], extra []'],
    ['distinguishes a red five from a plain five', '0p', '5p', 'missed [0p], extra [5p]'],
  ])('%s', (_title, expected, actual, outcome) => {
    expect(formatPhotoResult(createResult(expected, actual))).toBe(`hand.jpg  900 ms  ${outcome}`);
  });
});

describe('formatSummary', () => {
  const failedResult = createResult('123m', '', { errorMessage: 'timeout', latencyMs: 18_000 });

  it('counts a misread tile as one error', () => {
    expect(formatSummary([createResult('1234m', '1235m')])).toContain('accuracy: 75.0% (3 of 4)');
  });

  it('counts an extra tile as an error', () => {
    expect(formatSummary([createResult('123m', '123m E')])).toContain('accuracy: 75.0% (3 of 4)');
  });

  it('counts a failed call as a wrong hand', () => {
    const summary = formatSummary([createResult('123m', '123m'), failedResult]);

    expect(summary).toContain('Exact hands: 50.0% (1 of 2)');
  });

  it('reports the latency of successful calls only', () => {
    const results = [1000, 300, 200].map(latencyMs => createResult('1m', '1m', { latencyMs }));

    expect(formatSummary([...results, failedResult])).toContain('median 300 ms, maximum 1000 ms');
  });

  it('reports no latency when every call failed', () => {
    expect(formatSummary([failedResult])).toContain('Latency: no successful calls');
  });
});
