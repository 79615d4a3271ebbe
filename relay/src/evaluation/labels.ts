import { access, readFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { tileSchema } from '../../../src/protocol/scan';
import { describeIssues } from '../describeIssues';

const LABELS_FILE_NAME = 'labels.jsonl';

const photoLabelSchema = z.object({ file: z.string(), tiles: z.array(tileSchema).min(1) });
export type PhotoLabel = z.infer<typeof photoLabelSchema>;

function parseLabel(line: string, lineNumber: number): PhotoLabel {
  try {
    return photoLabelSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? describeIssues(error) : 'invalid JSON';
    throw new Error(`${LABELS_FILE_NAME} line ${lineNumber}: ${reason}`);
  }
}

export async function readLabels(directory: string): Promise<PhotoLabel[]> {
  const text = await readFile(path.join(directory, LABELS_FILE_NAME), 'utf8');
  const labels = text
    .split('\n')
    .flatMap((line, index) => (line.trim() === '' ? [] : [parseLabel(line, index + 1)]));
  if (labels.length === 0) {
    throw new Error(`${LABELS_FILE_NAME} has 0 photos; expected at least 1`);
  }
  // A missing photo must fail the command before the first paid vision call.
  await Promise.all(labels.map(label => access(path.join(directory, label.file))));
  return labels;
}
