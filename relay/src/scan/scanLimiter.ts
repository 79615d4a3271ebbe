import { calculateLocalDate } from '../../../src/protocol/quota';
import type { RelayConfiguration } from '../configuration';
import { RelayError } from '../RelayError';

type ScanLimits = Pick<RelayConfiguration, 'MAX_CONCURRENT_SCANS' | 'MAX_VISION_CALLS_PER_DAY'>;

/** Bounds one process's memory and vision cost. The quota cannot: device ids are unverified. */
export interface ScanLimiter {
  /** Returns the function that releases the slot. Throws when the device or the relay is busy. */
  acquireSlot(deviceId: string): () => void;
  /** Throws when the UTC day's limit is reached. */
  recordVisionCall(): void;
}

export function createScanLimiter(
  { MAX_CONCURRENT_SCANS, MAX_VISION_CALLS_PER_DAY }: ScanLimits,
  getTimestampMs: () => number,
): ScanLimiter {
  const activeDeviceIds = new Set<string>();
  let usage = { utcDate: '', callCount: 0 };

  return {
    acquireSlot(deviceId) {
      if (activeDeviceIds.has(deviceId)) {
        throw new RelayError('scan_in_flight', 'the device already has a scan in flight');
      }
      if (activeDeviceIds.size >= MAX_CONCURRENT_SCANS) {
        throw new RelayError(
          'overloaded',
          `MAX_CONCURRENT_SCANS (${MAX_CONCURRENT_SCANS}) reached`,
        );
      }
      activeDeviceIds.add(deviceId);
      return () => activeDeviceIds.delete(deviceId);
    },

    recordVisionCall() {
      const utcDate = calculateLocalDate(getTimestampMs(), 0);
      if (usage.utcDate !== utcDate) {
        usage = { utcDate, callCount: 0 };
      }
      if (usage.callCount >= MAX_VISION_CALLS_PER_DAY) {
        throw new RelayError(
          'overloaded',
          `MAX_VISION_CALLS_PER_DAY (${MAX_VISION_CALLS_PER_DAY}) reached`,
        );
      }
      usage.callCount += 1;
    },
  };
}
