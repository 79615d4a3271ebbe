import { z } from 'zod';
import { DEFAULT_RELAY_PORT } from '../../src/protocol/http';
import { describeIssues } from './describeIssues';

const jsonObjectSchema = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text);
    } catch {
      context.addIssue('expected a JSON object');
      return z.NEVER;
    }
  })
  .pipe(z.record(z.string(), z.unknown(), 'expected a JSON object'));

const addressListSchema = z
  .string()
  .transform(text => text.split(',').map(address => address.trim()))
  .pipe(
    z.array(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected an IP address or CIDR range'),
    ),
  );

const limitSchema = z.coerce.number().int().min(1);

export const databaseConfigurationSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected a postgres:// URL'),
});

export const visionConfigurationSchema = z.object({
  VISION_BASE_URL: z
    .string()
    .pipe(z.url({ protocol: /^https?$/, error: 'expected an HTTP(S) URL' })),
  VISION_MODEL: z.string(),
  VISION_API_KEY: z.string().optional(),
  VISION_EXTRA_BODY: jsonObjectSchema.default({}),
});
export type VisionConfiguration = z.infer<typeof visionConfigurationSchema>;

export const relayConfigurationSchema = z.object({
  ...databaseConfigurationSchema.shape,
  ...visionConfigurationSchema.shape,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(DEFAULT_RELAY_PORT),
  TRUSTED_PROXIES: addressListSchema.default([]),
  LOG_LEVEL: z.enum(['trace', 'debug', 'info', 'warn', 'error', 'silent']).default('info'),
  MAX_SCANS_PER_ADDRESS_PER_MINUTE: limitSchema.default(60),
  MAX_CONCURRENT_SCANS: limitSchema.default(64),
  MAX_VISION_CALLS_PER_DAY: limitSchema.default(10_000),
});
export type RelayConfiguration = z.infer<typeof relayConfigurationSchema>;

/** Treats a blank variable as unset. Throws one error that names every invalid variable. */
export function parseConfiguration<Configuration>(
  schema: z.ZodType<Configuration>,
  environment: NodeJS.ProcessEnv,
): Configuration {
  const variables = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = schema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'not set' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration. ${describeIssues(result.error)}`);
  }
  return result.data;
}
