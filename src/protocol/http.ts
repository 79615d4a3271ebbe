import { z } from 'zod';
import { quotaSchema } from './quota';

export const DEFAULT_RELAY_PORT = 8787;

export const RELAY_PATHS = {
  quota: '/v1/quota',
  bonus: '/v1/quota/bonus',
  scan: '/v1/scan',
  health: '/health',
} as const;

export const DEVICE_ID_HEADER = 'x-device-id';
/** Minutes east of Greenwich, which is the negative of `Date.getTimezoneOffset()`. */
export const UTC_OFFSET_HEADER = 'x-utc-offset-minutes';

export const CLIENT_TIMEOUT_MS = 20_000;
/** Shorter than `CLIENT_TIMEOUT_MS`, so that a charged result still has time to arrive. */
export const SCAN_DEADLINE_MS = 18_000;

/** The headers that every `/v1` request carries. */
export const deviceHeadersSchema = z.object({
  [DEVICE_ID_HEADER]: z.string().regex(/^[A-Za-z0-9_-]{8,128}$/),
  [UTC_OFFSET_HEADER]: z
    .string()
    .regex(/^[+-]?\d+$/)
    .transform(Number)
    .pipe(z.int().min(-720).max(840)),
});

export const ERROR_STATUS_CODES = {
  bad_request: 400,
  not_found: 404,
  request_timeout: 408,
  scan_in_flight: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  no_tiles_found: 422,
  quota_exhausted: 429,
  internal_error: 500,
  vision_failed: 502,
  rate_limited: 503,
  overloaded: 503,
  database_unavailable: 503,
  vision_timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
    message: z.string(),
  }),
  /** Present with `quota_exhausted`. */
  quota: quotaSchema.optional(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
