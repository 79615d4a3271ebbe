import { PassThrough, type Readable } from 'node:stream';
import axios, { type AxiosError } from 'axios';
import { z } from 'zod';
import type { VisionConfiguration } from '../configuration';
import { RelayError } from '../RelayError';

const MAX_RESPONSE_BYTES = 256 * 1024;

const choiceSchema = z.object({
  // A closed list, because the value reaches the log.
  finish_reason: z.enum(['stop', 'length', 'content_filter', 'unknown']).catch('unknown'),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.array(choiceSchema).min(1) });

/** Serialized JSON that can be sent once. */
export interface RequestBody {
  stream: Readable;
  byteLength: number;
}

/** axios retains an object or a Buffer until the response, whereas a stream empties as it is sent. */
export function serializeRequest(request: object): RequestBody {
  const bytes = Buffer.from(JSON.stringify(request));
  return { stream: new PassThrough().end(bytes), byteLength: bytes.length };
}

/** The result has no `cause`: an AxiosError holds the photo and the API key. */
function convertRequestError({ response, code }: AxiosError): RelayError {
  const reason = response && response.status >= 300 ? `HTTP status ${response.status}` : code;
  return new RelayError('vision_failed', `the vision request failed with ${reason}`);
}

function extractContent(responseBody: unknown): string {
  const completion = completionSchema.safeParse(responseBody);
  if (!completion.success) {
    throw new RelayError('vision_failed', 'the vision response is not a chat completion');
  }
  const { message, finish_reason: finishReason } = completion.data.choices[0];
  if (message.refusal) {
    throw new RelayError('vision_failed', 'the model refused the request');
  }
  if (finishReason !== 'stop') {
    throw new RelayError('vision_failed', `finish_reason is "${finishReason}"; expected "stop"`);
  }
  return message.content ?? '';
}

/** Posts once and returns the text of the model's message. */
export async function requestCompletion(
  { VISION_BASE_URL, VISION_API_KEY }: VisionConfiguration,
  requestBody: RequestBody,
  signal: AbortSignal,
): Promise<string> {
  const response = await axios
    .post<unknown>('chat/completions', requestBody.stream, {
      baseURL: VISION_BASE_URL,
      headers: {
        'Content-Type': 'application/json',
        'Content-Length': requestBody.byteLength,
        Authorization: VISION_API_KEY && `Bearer ${VISION_API_KEY}`,
      },
      // The photo and the key go to VISION_BASE_URL only.
      maxRedirects: 0,
      proxy: false,
      maxContentLength: MAX_RESPONSE_BYTES,
      // Unlike axios's `timeout`, the signal also ends a response body that arrives slowly.
      signal,
    })
    .catch((error: AxiosError) => {
      signal.throwIfAborted();
      throw convertRequestError(error);
    });
  return extractContent(response.data);
}
