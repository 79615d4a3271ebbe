import { randomUUID } from 'node:crypto';
import { request, type ClientRequest } from 'node:http';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { Quota } from '../../../src/protocol/quota';
import { createJpeg } from './createJpeg';

interface TestClient {
  deviceId: string;
  sendRequest(config: AxiosRequestConfig): Promise<AxiosResponse>;
  getQuota(): Promise<Quota>;
  postBonus(body: unknown): Promise<AxiosResponse>;
  postScan(overrides?: AxiosRequestConfig): Promise<AxiosResponse>;
  /** Sends the headers of a scan and leaves its body to the caller. */
  startUpload(): ClientRequest;
}

/** Paths and header names are literals, so that a change to the protocol's constants fails a test. */
export function createTestClient(
  relay: { url: string },
  { deviceId = String(randomUUID()), utcOffsetMinutes = 0 } = {},
): TestClient {
  const headers = { 'X-Device-Id': deviceId, 'X-Utc-Offset-Minutes': utcOffsetMinutes };
  const client = axios.create({ baseURL: relay.url, headers, proxy: false, validateStatus: null });
  return {
    deviceId,
    sendRequest: config => client.request(config),
    getQuota: async () => (await client.get('/v1/quota')).data.quota,
    postBonus: body => client.post('/v1/quota/bonus', body),
    postScan: async (overrides = {}) =>
      client.post('/v1/scan', overrides.data ?? (await createJpeg()), {
        ...overrides,
        headers: { 'Content-Type': 'image/jpeg', ...overrides.headers },
      }),
    // With `Expect`, the request emits 'continue' when the relay has received the headers.
    startUpload: () =>
      request(`${relay.url}/v1/scan`, {
        method: 'POST',
        headers: { ...headers, 'Content-Type': 'image/jpeg', Expect: '100-continue' },
      }),
  };
}
