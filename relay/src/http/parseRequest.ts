import type { FastifyRequest } from 'fastify';
import type { ZodType } from 'zod';
import {
  DEVICE_ID_HEADER,
  deviceHeadersSchema,
  UTC_OFFSET_HEADER,
} from '../../../src/protocol/http';
import type { Device } from '../database/quotaRepository';
import { describeIssues } from '../describeIssues';
import { RelayError } from '../RelayError';

export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw new RelayError('bad_request', describeIssues(result.error));
  }
  return result.data;
}

export function parseDevice(request: FastifyRequest): Device {
  const headers = parseInput(deviceHeadersSchema, request.headers);
  return { id: headers[DEVICE_ID_HEADER], utcOffsetMinutes: headers[UTC_OFFSET_HEADER] };
}
