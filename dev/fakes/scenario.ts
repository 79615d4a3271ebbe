import { z } from 'zod';

import { READINGS } from './readings';

/** Selects the behaviour of the fakes. The preview also takes each field as a query parameter. */
const scenarioSchema = z.object({
  reading: z.enum(Object.keys(READINGS) as (keyof typeof READINGS)[]),
  connection: z.enum(['online', 'offline', 'relayUnreachable']),
  /** With `asking`, the permission request stays pending until this field changes. */
  camera: z.enum(['allowed', 'asking', 'denied', 'missing']),
  /** `house` plays the release's own 15-second ad; the other values answer immediately. */
  ad: z.enum(['house', 'finished', 'dismissed', 'unavailable']),
  bonus: z.enum(['delivered', 'failing']),
  /** Preview only: `real` sends scans and quota requests to the relay behind Vite's proxy. */
  relay: z.enum(['fake', 'real']),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export const scenarioChangesSchema = scenarioSchema
  .extend({
    /** Changes the fake relay's figures once. `used` keeps the number of ads watched. */
    quota: z.enum(['full', 'lastScan', 'used', 'lastAd', 'noAds']),
  })
  .partial();
export type ScenarioChanges = z.infer<typeof scenarioChangesSchema>;

export const DEFAULT_SCENARIO: Scenario = {
  reading: 'correct',
  connection: 'online',
  camera: 'allowed',
  ad: 'house',
  bonus: 'delivered',
  relay: 'fake',
};
