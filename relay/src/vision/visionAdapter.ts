import type { RecognizedTile } from '../../../src/protocol/scan';
import type { VisionConfiguration } from '../configuration';
import { requestCompletion } from './chatCompletions';
import type { PreparedPhoto } from './preparePhoto';
import { createPrompt } from './prompt';
import { parseReading, READING_JSON_SCHEMA } from './reading';
import { renderReferenceSheet } from './referenceSheet';

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'tile_reading', strict: true, schema: READING_JSON_SCHEMA },
};

export interface VisionAdapter {
  /** Rejects with `signal.reason` after an abort, and otherwise with a `vision_failed` error. */
  readTiles(photo: PreparedPhoto, signal: AbortSignal): Promise<RecognizedTile[]>;
}

export async function createVisionAdapter(
  configuration: VisionConfiguration,
): Promise<VisionAdapter> {
  const referenceSheet = await renderReferenceSheet();

  function serializeRequest(photo: PreparedPhoto): Buffer {
    const request = {
      response_format: RESPONSE_FORMAT,
      ...configuration.VISION_EXTRA_BODY,
      model: configuration.VISION_MODEL,
      messages: [{ role: 'user', content: createPrompt(referenceSheet, photo) }],
    };
    return Buffer.from(JSON.stringify(request));
  }

  return {
    async readTiles(photo, signal) {
      return parseReading(await requestCompletion(configuration, serializeRequest(photo), signal));
    },
  };
}
