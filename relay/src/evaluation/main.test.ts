import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createJpeg } from '../../../dev/relay/testing/createJpeg';
import { startCommand } from '../../../dev/relay/testing/startCommand';
import { setUpVisionMock } from '../../../dev/relay/testing/visionMock';
import { parseTiles } from '../../../src/scoring/notation';

const vision = setUpVisionMock();
let directory;

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'nanten-evaluation-'));
  await writeFile(path.join(directory, 'hand.jpg'), await createJpeg(2000, 500));
});
afterAll(() => rm(directory, { recursive: true }));

function createLabel(notation, file = 'hand.jpg') {
  return JSON.stringify({ file, tiles: parseTiles(notation) });
}

async function runEvaluation(lines) {
  await writeFile(path.join(directory, 'labels.jsonl'), `${lines.join('\n')}\n`);
  return startCommand('evaluation/main.ts', vision.getEnvironment(), [directory]).result;
}

it('prints the accuracy of the readings against the labels', async () => {
  const { stdout } = await runEvaluation([
    createLabel('123567m 345p 22678s'),
    createLabel('123567m 345p 22679s'),
  ]);

  expect(stdout).toContain('Tile accuracy: 96.4% (27 of 28)\nExact hands: 50.0% (1 of 2)');
});

it('continues after a failed vision call', async () => {
  vision.handleRequest.mockImplementationOnce(response => response.writeHead(500).end());

  const { stdout } = await runEvaluation([createLabel('123m'), createLabel('123m')]);

  expect(stdout).toContain('Failed calls: 50.0% (1 of 2)');
});

it('reports a missing photo before any vision call', async () => {
  const { stderr } = await runEvaluation([createLabel('123m'), createLabel('123m', 'missing.jpg')]);

  expect(stderr).toContain('missing.jpg');
  expect(vision.handleRequest).toHaveBeenCalledTimes(0);
});

it('names the line of an invalid label', async () => {
  const result = await runEvaluation([createLabel('123m'), '{']);

  expect(result).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: 'labels.jsonl line 2: invalid JSON\n',
  });
});
