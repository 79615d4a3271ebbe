import { inspect } from 'node:util';
import sharp from 'sharp';
import { sendCompletion } from '../../../dev/relay/fakeVisionService';
import { SAMPLE_READING } from '../../../dev/relay/sampleReading';
import { createJpeg } from '../../../dev/relay/testing/createJpeg';
import { setUpVisionMock } from '../../../dev/relay/testing/visionMock';
import { createVisionAdapter } from './visionAdapter';

const vision = setUpVisionMock();

async function readTiles(overrides = {}, signal = new AbortController().signal) {
  const adapter = await createVisionAdapter({ ...vision.getEnvironment(), ...overrides });
  return adapter.readTiles(await adapter.prepareRequest(await createJpeg(400, 100)), signal);
}

async function captureRequest(overrides) {
  await readTiles(overrides);
  const { headers, body } = vision.handleRequest.mock.calls[0][1];
  return { headers, body: JSON.parse(body.toString()) };
}

it("returns the model's tiles in order", async () => {
  expect(await readTiles()).toEqual(SAMPLE_READING);
});

it('accepts a VISION_BASE_URL with a trailing slash', async () => {
  const baseUrl = `${vision.getEnvironment().VISION_BASE_URL}/`;

  expect(await readTiles({ VISION_BASE_URL: baseUrl })).toHaveLength(14);
});

describe('the request', () => {
  it('has the reference sheet, the photo and both enlarged halves', async () => {
    const { body } = await captureRequest();

    const images = body.messages[0].content
      .filter(part => part.type === 'image_url')
      .map(part => sharp(Buffer.from(part.image_url.url.split(',')[1], 'base64')).metadata());

    expect(await Promise.all(images)).toMatchObject([
      { format: 'png', width: 1040 },
      { format: 'jpeg', width: 400 },
      { format: 'jpeg', width: 1344 },
      { format: 'jpeg', width: 1344 },
    ]);
  });

  it('has no optional field that a server might reject', async () => {
    const { body } = await captureRequest();

    expect(Object.keys(body).sort()).toEqual(['messages', 'model', 'response_format']);
  });

  it('has a strict schema that requires every field of a tile', async () => {
    const { body } = await captureRequest();

    expect(body.response_format.json_schema.schema.properties.tiles.items).toMatchObject({
      required: ['code', 'confidence', 'zone', 'left', 'top', 'right', 'bottom'],
      additionalProperties: false,
    });
  });

  it('repeats the schema in the prompt', async () => {
    const { body } = await captureRequest();

    expect(body.messages[0].content[0].text).toContain(
      JSON.stringify(body.response_format.json_schema.schema),
    );
  });

  it('has the fields of VISION_EXTRA_BODY, except a model', async () => {
    const { body } = await captureRequest({ VISION_EXTRA_BODY: { store: false, model: 'other' } });

    expect(body).toMatchObject({ store: false, model: 'fake-model' });
  });

  it('declares its length, because some servers reject a chunked body', async () => {
    expect((await captureRequest()).headers['content-length']).toMatch(/^\d+$/);
  });

  it('has VISION_API_KEY as a bearer token', async () => {
    const { headers } = await captureRequest({ VISION_API_KEY: 'secret-key' });

    expect(headers.authorization).toBe('Bearer secret-key');
  });

  it('has no authorization header without a key', async () => {
    expect((await captureRequest()).headers.authorization).toBeUndefined();
  });
});

describe('a failure', () => {
  it.each([
    ['HTTP status 500', response => response.writeHead(500).end()],
    [
      'HTTP status 307',
      response => response.writeHead(307, { location: '/v1/chat/completions' }).end(),
    ],
    ['ECONNRESET', response => response.destroy()],
    ['not a chat completion', response => response.end('<html></html>')],
    ['the model refused', response => sendCompletion(response, { content: null, refusal: 'No.' })],
    [
      'finish_reason is "length"',
      response => sendCompletion(response, { content: '{"tiles":[]}' }, 'length'),
    ],
  ])('reports "%s" after one request', async (expectedMessage, handleRequest) => {
    vision.handleRequest.mockImplementation(handleRequest);

    await expect(readTiles()).rejects.toThrow(expectedMessage);
    expect(vision.handleRequest).toHaveBeenCalledTimes(1);
  });

  it('results from a response over 256 KiB', async () => {
    const content = '{"tiles":[]}'.padEnd(256 * 1024);
    vision.handleRequest.mockImplementation(response => sendCompletion(response, { content }));

    await expect(readTiles()).rejects.toMatchObject({ code: 'vision_failed' });
  });

  it('holds neither the photo nor the key', async () => {
    vision.handleRequest.mockImplementation(response => response.writeHead(401).end());

    const error = await readTiles({ VISION_API_KEY: 'secret-key' }).catch(reason => reason);

    expect(error.code).toBe('vision_failed');
    expect(inspect(error, { depth: null, showHidden: true })).not.toMatch(/secret-key|<Buffer/);
  });

  it("is the signal's reason after an abort", async () => {
    const controller = new AbortController();
    vision.handleRequest.mockImplementation(() => controller.abort(new Error('deadline')));

    await expect(readTiles({}, controller.signal)).rejects.toThrow('deadline');
  });
});
