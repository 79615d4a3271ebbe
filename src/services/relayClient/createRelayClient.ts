import axios, { type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import {
  CLIENT_TIMEOUT_MS,
  DEVICE_ID_HEADER,
  errorResponseSchema,
  RELAY_PATHS,
  UTC_OFFSET_HEADER,
} from '../../protocol/http';
import { quotaResponseSchema } from '../../protocol/quota';
import { PHOTO_CONTENT_TYPE, scanResponseSchema } from '../../protocol/scan';
import type { DeviceInfoService } from '../deviceServices';
import { getUtcOffsetMinutes } from '../localTime';
import type { RelayServices } from '../Services';
import { RelayClientError } from './RelayClientError';

interface RelayClientOptions {
  baseUrl: string;
  getDeviceId: DeviceInfoService['getDeviceId'];
  timeoutMs?: number;
}

/**
 * On iOS, axios's `timeout` limits only the idle time between packets, and React Native has neither
 * AbortSignal.timeout nor AbortSignal.any. A timer therefore limits the whole request.
 */
async function sendRequest(
  httpClient: AxiosInstance,
  request: AxiosRequestConfig,
  timeoutMs: number,
  signal?: AbortSignal,
): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const timer = setTimeout(abortRequest, timeoutMs);
  signal?.addEventListener('abort', abortRequest);
  if (signal?.aborted) {
    abortRequest();
  }

  try {
    return await httpClient.request({ ...request, signal: controller.signal });
  } catch (error) {
    // The AxiosError is not kept as `cause`, because it holds the photo.
    if (signal?.aborted) {
      throw new RelayClientError('cancelled', `${request.url} was cancelled`);
    }
    if (controller.signal.aborted) {
      throw new RelayClientError('timeout', `${request.url} timed out after ${timeoutMs} ms`);
    }
    throw new RelayClientError('unreachable', `${request.url} failed with ${error}`);
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abortRequest);
  }
}

function parseResponse<Body>(schema: z.ZodType<Body>, response: AxiosResponse<unknown>): Body {
  const body = schema.safeParse(response.data);
  if (response.status === 200 && body.success) {
    return body.data;
  }
  const errorBody = errorResponseSchema.safeParse(response.data);
  if (errorBody.success) {
    const { error, quota } = errorBody.data;
    throw new RelayClientError(error.code, error.message, quota);
  }
  throw new RelayClientError(
    'invalid_response',
    `${response.config.url} returned status ${response.status} with an unexpected body`,
  );
}

export function createRelayClient({
  baseUrl,
  getDeviceId,
  timeoutMs = CLIENT_TIMEOUT_MS,
}: RelayClientOptions): RelayServices {
  const httpClient = axios.create({ baseURL: baseUrl, validateStatus: () => true });
  httpClient.interceptors.request.use(async request => {
    request.headers.set(DEVICE_ID_HEADER, await getDeviceId());
    request.headers.set(UTC_OFFSET_HEADER, String(getUtcOffsetMinutes()));
    return request;
  });

  return {
    tileReader: {
      async readTiles(photo, signal) {
        const headers = { 'content-type': PHOTO_CONTENT_TYPE };
        const request = { method: 'POST', url: RELAY_PATHS.scan, headers, data: photo };
        const response = await sendRequest(httpClient, request, timeoutMs, signal);
        return parseResponse(scanResponseSchema, response);
      },
    },
    quotaClient: {
      async getQuota() {
        const response = await sendRequest(httpClient, { url: RELAY_PATHS.quota }, timeoutMs);
        return parseResponse(quotaResponseSchema, response).quota;
      },
      async claimBonus(bonusRequest) {
        const request = { method: 'POST', url: RELAY_PATHS.bonus, data: bonusRequest };
        const response = await sendRequest(httpClient, request, timeoutMs);
        return parseResponse(quotaResponseSchema, response).quota;
      },
    },
  };
}
