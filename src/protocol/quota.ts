import { z } from 'zod';

export const DAILY_SCAN_LIMIT = 20;
export const BONUS_SCANS_PER_AD = 5;
export const DAILY_AD_LIMIT = 3;

const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;
/** UTC offsets span 26 hours, so a change of offset moves the local date by at most two days. */
const MAX_DATE_LEAD_DAYS = 2;

export const quotaStateSchema = z.object({
  date: z.iso.date(),
  used: z.int().min(0),
  bonusGranted: z
    .int()
    .min(0)
    .max(BONUS_SCANS_PER_AD * DAILY_AD_LIMIT),
  adsWatched: z.int().min(0).max(DAILY_AD_LIMIT),
});
export type QuotaState = z.infer<typeof quotaStateSchema>;

export const quotaSchema = quotaStateSchema.extend({ remainingScanCount: z.int().min(0) });
export type Quota = z.infer<typeof quotaSchema>;

export const quotaResponseSchema = z.object({ quota: quotaSchema });
export type QuotaResponse = z.infer<typeof quotaResponseSchema>;

/** Identifies one finished ad, so that a repeated request credits once. */
export const bonusRequestSchema = z.object({
  date: z.iso.date(),
  adSequenceNumber: z.int().min(1),
});
export type BonusRequest = z.infer<typeof bonusRequestSchema>;

/** Returns YYYY-MM-DD. `utcOffsetMinutes` is positive east of Greenwich: Tokyo is 540. */
export function calculateLocalDate(timestampMs: number, utcOffsetMinutes: number): string {
  const localTime = new Date(timestampMs + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);
  return localTime.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

export function createQuotaState(date: string): QuotaState {
  return { date, used: 0, bonusGranted: 0, adsWatched: 0 };
}

export function countRemainingScans({ used, bonusGranted }: QuotaState): number {
  return Math.max(0, DAILY_SCAN_LIMIT + bonusGranted - used);
}

export function countRemainingAds({ adsWatched }: QuotaState): number {
  return DAILY_AD_LIMIT - adsWatched;
}

/** Converts `state` to its wire form. */
export function createQuota(state: QuotaState): Quota {
  return { ...state, remainingScanCount: countRemainingScans(state) };
}

/**
 * Returns the state that applies on `localDate`. The date never moves backwards, or alternating
 * UTC offsets would refill the quota. A lead that no offset explains is a clock fault and resets.
 */
export function rollOverQuota(state: QuotaState, localDate: string): QuotaState {
  const leadDays = (Date.parse(state.date) - Date.parse(localDate)) / MILLISECONDS_PER_DAY;
  return leadDays < 0 || leadDays > MAX_DATE_LEAD_DAYS ? createQuotaState(localDate) : state;
}

/** Returns null when no scan remains. */
export function chargeScan(state: QuotaState): QuotaState | null {
  return countRemainingScans(state) > 0 ? { ...state, used: state.used + 1 } : null;
}

/** Returns the request that credits the next ad of `state`. */
export function createBonusRequest({ date, adsWatched }: QuotaState): BonusRequest {
  return { date, adSequenceNumber: adsWatched + 1 };
}

/** Returns `state` itself when `request` is repeated, for another date or over the daily limit. */
export function creditBonus(state: QuotaState, request: BonusRequest): QuotaState {
  const expected = createBonusRequest(state);
  const isNextAd =
    request.date === expected.date && request.adSequenceNumber === expected.adSequenceNumber;
  if (!isNextAd || countRemainingAds(state) === 0) {
    return state;
  }
  return {
    ...state,
    bonusGranted: state.bonusGranted + BONUS_SCANS_PER_AD,
    adsWatched: request.adSequenceNumber,
  };
}
