import { chargeScan, createQuota, type Quota } from '../../../src/protocol/quota';
import type { ScanResponse } from '../../../src/protocol/scan';
import type { Device, QuotaRepository } from '../database/quotaRepository';
import { RelayError } from '../RelayError';
import type { VisionAdapter } from '../vision/visionAdapter';
import type { ScanLimiter } from './scanLimiter';

export interface ScanServices {
  quotaRepository: QuotaRepository;
  scanLimiter: ScanLimiter;
  visionAdapter: VisionAdapter;
}

function throwQuotaExhausted(quota: Quota): never {
  throw new RelayError('quota_exhausted', `no scans remain on ${quota.date}`, { quota });
}

/**
 * Checks the quota, reads the tiles and charges last. A reservation with a refund would leave the
 * scan charged whenever the process dies during the vision call.
 */
export async function scanPhoto(
  { quotaRepository, scanLimiter, visionAdapter }: ScanServices,
  device: Device,
  photo: Buffer,
  signal: AbortSignal,
): Promise<ScanResponse> {
  const initialQuota = await quotaRepository.getQuota(device);
  if (initialQuota.remainingScanCount === 0) {
    throwQuotaExhausted(initialQuota);
  }

  const requestBody = await visionAdapter.prepareRequest(photo);
  signal.throwIfAborted();
  scanLimiter.recordVisionCall();
  const tiles = await visionAdapter.readTiles(requestBody, signal);
  if (tiles.length === 0) {
    throw new RelayError('no_tiles_found', 'the vision service found no tiles in the photo');
  }

  const quota = await quotaRepository.updateQuota(device, state => {
    // The deadline or a disconnect may have come during the wait for the row lock.
    signal.throwIfAborted();
    return chargeScan(state) ?? throwQuotaExhausted(createQuota(state));
  });
  return { tiles, quota };
}
