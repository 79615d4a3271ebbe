import type { RecognizedTile } from '../../../src/protocol/scan';
import type { VisionConfiguration } from '../configuration';
import { requestCompletion, serializeRequest, type RequestBody } from './chatCompletions';
import { preparePhoto } from './preparePhoto';
import { createPrompt } from './prompt';
import { parseReading, READING_JSON_SCHEMA } from './reading';
import { renderReferenceSheet } from './referenceSheet';

const RESPONSE_FORMAT = {
  type: 'json_schema',
  json_schema: { name: 'tile_reading', strict: true, schema: READING_JSON_SCHEMA },
};

export interface VisionAdapter {
  /** Rejects when `photo` is not a JPEG within the protocol's limits. Makes no vision call. */
  prepareRequest(photo: Buffer): Promise<RequestBody>;
  /** Rejects with `signal.reason` after an abort, and otherwise with a `vision_failed` error. */
  readTiles(requestBody: RequestBody, signal: AbortSignal): Promise<RecognizedTile[]>;
}

export async function createVisionAdapter(
  configuration: VisionConfiguration,
): Promise<VisionAdapter> {
  const referenceSheet = await renderReferenceSheet();

  return {
    async prepareRequest(photo) {
      const content = createPrompt(referenceSheet, await preparePhoto(photo));
      return serializeRequest({
        response_format: RESPONSE_FORMAT,
        ...configuration.VISION_EXTRA_BODY,
        model: configuration.VISION_MODEL,
        messages: [{ role: 'user', content }],
      });
    },

    async readTiles(requestBody, signal) {
      return parseReading(await requestCompletion(configuration, requestBody, signal));
    },
  };
}
