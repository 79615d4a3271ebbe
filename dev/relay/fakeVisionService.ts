import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { COORDINATE_SCALE, type ModelTile } from '../../relay/src/vision/reading';
import type { RecognizedTile } from '../../src/protocol/scan';
import { formatTile } from '../../src/scoring/notation';
import { SAMPLE_READING } from './sampleReading';

interface VisionRequest {
  headers: IncomingHttpHeaders;
  body: Buffer;
}

export type VisionHandler = (response: ServerResponse, request: VisionRequest) => void;

export interface FakeVisionService {
  /** The variables that point the relay at this service. */
  environment: { VISION_BASE_URL: string; VISION_MODEL: string };
  close(): Promise<void>;
}

function createModelTile({ tile, confidence, zone, box }: RecognizedTile): ModelTile {
  const [left, top, right, bottom] = [box.x, box.y, box.x + box.w, box.y + box.h].map(fraction =>
    Math.round(fraction * COORDINATE_SCALE),
  );
  return { code: formatTile(tile), confidence, zone, left, top, right, bottom };
}

export function sendCompletion(
  response: ServerResponse,
  message: { content: string | null; refusal?: string },
  finishReason: string = 'stop',
): void {
  const choice = {
    index: 0,
    message: { role: 'assistant', ...message },
    finish_reason: finishReason,
  };
  response
    .writeHead(200, { 'content-type': 'application/json' })
    .end(JSON.stringify({ object: 'chat.completion', choices: [choice] }));
}

export function sendReading(response: ServerResponse, tiles: RecognizedTile[]): void {
  sendCompletion(response, { content: JSON.stringify({ tiles: tiles.map(createModelTile) }) });
}

export function sendSampleReading(response: ServerResponse): void {
  sendReading(response, SAMPLE_READING);
}

/** Serves the Chat Completions protocol on a free loopback port. It never looks at the photo. */
export async function startFakeVisionService(
  handleRequest: VisionHandler = sendSampleReading,
): Promise<FakeVisionService> {
  const server = createServer((request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      response.writeHead(404).end();
      return;
    }
    buffer(request).then(
      body => handleRequest(response, { headers: request.headers, body }),
      () => response.destroy(),
    );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;

  return {
    environment: { VISION_BASE_URL: `http://127.0.0.1:${port}/v1`, VISION_MODEL: 'fake-model' },
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
