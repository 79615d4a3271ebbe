import { parseReading } from './reading';

function createContent(overrides = {}, tileCount = 1) {
  const tile = {
    code: '3p',
    confidence: 0.9,
    zone: 'discard',
    left: 100,
    top: 400,
    right: 150,
    bottom: 600,
  };
  return JSON.stringify({ tiles: Array(tileCount).fill({ ...tile, ...overrides }) });
}

it('converts the edges to a box of fractions', () => {
  expect(parseReading(createContent())).toEqual([
    {
      tile: { code: '3p', red: false },
      confidence: 0.9,
      box: { x: 0.1, y: 0.4, w: 0.05, h: 0.2 },
      zone: 'discard',
    },
  ]);
});

it('reads 0s as a red five', () => {
  expect(parseReading(createContent({ code: '0s' }))[0].tile).toEqual({ code: '5s', red: true });
});

it('accepts an object inside prose and a code fence', () => {
  expect(parseReading(`The tiles:\n\`\`\`json\n${createContent()}\n\`\`\``)).toHaveLength(1);
});

it('leaves an impossible hand for the editor to correct', () => {
  expect(parseReading(createContent({}, 30))).toHaveLength(30);
});

it.each([
  ['swapped edges', { left: 150, right: 100 }, { x: 0.1, w: 0.05 }],
  ['edges outside the photo', { left: -20, right: 1580 }, { x: 0, w: 1 }],
  ['missing edges', { left: undefined, right: null }, { x: 0, w: 0 }],
])('repairs a box with %s', (_title, edges, expected) => {
  expect(parseReading(createContent(edges))[0].box).toMatchObject(expected);
});

it.each([40, -1, 'high', undefined])('treats the confidence %p as 0', confidence => {
  expect(parseReading(createContent({ confidence }))[0].confidence).toBe(0);
});

it.each([
  ['an unknown code', createContent({ code: '8z' }), 'has an invalid value at tiles.0.code'],
  ['an unknown zone', createContent({ zone: 'wall' }), 'has an invalid value at tiles.0.zone'],
  ['137 tiles', createContent({}, 137), 'has an invalid value at tiles'],
  ['truncated JSON', createContent().slice(0, -2), 'is not JSON'],
  ['empty content', '', 'is not JSON'],
])('rejects %s', (_title, content, expectedMessage) => {
  expect(() => parseReading(content)).toThrow(expectedMessage);
});
