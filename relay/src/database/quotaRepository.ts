import type { Pool } from 'pg';
import {
  calculateLocalDate,
  createQuota,
  createQuotaState,
  rollOverQuota,
  type Quota,
  type QuotaState,
} from '../../../src/protocol/quota';
import { runTransaction, runWithClient } from './pool';

const STATE_COLUMNS = 'date, used, bonus_granted AS "bonusGranted", ads_watched AS "adsWatched"';
const SELECT_STATE = `SELECT ${STATE_COLUMNS} FROM device_quotas WHERE device_id = $1`;
// Unlike SELECT FOR UPDATE, the upsert also takes the lock for a device that has no row yet.
const LOCK_STATE = `
  INSERT INTO device_quotas (device_id, date) VALUES ($1, $2)
  ON CONFLICT (device_id) DO UPDATE SET date = device_quotas.date
  RETURNING ${STATE_COLUMNS}`;
const UPDATE_STATE = `
  UPDATE device_quotas SET date = $2, used = $3, bonus_granted = $4, ads_watched = $5
  WHERE device_id = $1`;

export interface Device {
  id: string;
  utcOffsetMinutes: number;
}

export interface QuotaRepository {
  getQuota(device: Device): Promise<Quota>;
  /** Applies `update` under the device's row lock. Nothing is stored when `update` throws. */
  updateQuota(device: Device, update: (state: QuotaState) => QuotaState): Promise<Quota>;
  /** Rejects when the database is unreachable or not migrated. */
  checkHealth(): Promise<void>;
}

export function createQuotaRepository(pool: Pool, getTimestampMs: () => number): QuotaRepository {
  const getLocalDate = (device: Device): string =>
    calculateLocalDate(getTimestampMs(), device.utcOffsetMinutes);

  return {
    getQuota: device =>
      runWithClient(pool, async client => {
        const localDate = getLocalDate(device);
        const { rows } = await client.query<QuotaState>(SELECT_STATE, [device.id]);
        return createQuota(rollOverQuota(rows[0] ?? createQuotaState(localDate), localDate));
      }),

    updateQuota: (device, update) =>
      runTransaction(pool, async client => {
        const localDate = getLocalDate(device);
        const { rows } = await client.query<QuotaState>(LOCK_STATE, [device.id, localDate]);
        const state = update(rollOverQuota(rows[0], localDate));
        const { date, used, bonusGranted, adsWatched } = state;
        await client.query(UPDATE_STATE, [device.id, date, used, bonusGranted, adsWatched]);
        return createQuota(state);
      }),

    async checkHealth() {
      await runWithClient(pool, client => client.query('SELECT FROM device_quotas LIMIT 1'));
    },
  };
}
