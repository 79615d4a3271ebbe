import tileFaces from '../../../assets/tiles/tileFaces.json';
import tileLabels from '../../../assets/tiles/tileLabels.json';
import { parseTiles } from '../../../scoring/notation';
import { getLabelPath } from './tileLabel';
import { createTilePaths } from './tilePaths';

const ALL_TILES = '1234567890m 1234567890p 1234567890s E S W N Wh G R';
const TILE_WIDTH = 18;

function createPaths(notation: string, hasLabels: boolean) {
  const positions = parseTiles(notation).map((tile, index) => ({ tile, x: index * 63 }));
  return createTilePaths(positions, TILE_WIDTH, hasLabels);
}

it('stores faces and labels without absolute commands', () => {
  const paths = [...Object.values(tileFaces), tileLabels].flatMap(Object.values);

  expect(paths.filter(path => /[A-Z]/.test(path))).toEqual([]);
});

it('has a label for every tile', () => {
  expect(parseTiles(ALL_TILES).filter(({ code }) => !getLabelPath(code))).toEqual([]);
});

it('labels a suited tile with its rank', () => {
  expect(getLabelPath('7p')).toBe(tileLabels[7]);
});

it('draws all 37 tiles with seven paths', () => {
  expect(createPaths(ALL_TILES, true)).toHaveLength(7);
});

it('omits the label path when hasLabels is false', () => {
  expect(createPaths(ALL_TILES, false)).toHaveLength(6);
});

it("divides a tile's offset by the scale of its face", () => {
  expect(createPaths('Wh R', true)[3]).toMatchObject({
    d: expect.stringMatching(/^M84 0m/),
    transform: [0.75, 0, 0, 0.75, 4, 20],
  });
});
