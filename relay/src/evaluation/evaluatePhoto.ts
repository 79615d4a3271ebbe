import path from 'node:path';
import sharp from 'sharp';
import { SCAN_DEADLINE_MS } from '../../../src/protocol/http';
import { MAX_PHOTO_SIDE_PIXELS, PHOTO_JPEG_QUALITY } from '../../../src/protocol/scan';
import type { Tile } from '../../../src/scoring/types';
import { describeError } from '../describeError';
import type { VisionAdapter } from '../vision/visionAdapter';
import type { PhotoLabel } from './labels';
import { compareReading, type PhotoResult } from './metrics';

/** Compresses the file as the phone does before an upload. */
function loadPhoto(filePath: string): Promise<Buffer> {
  return sharp(filePath, { autoOrient: true })
    .resize(MAX_PHOTO_SIDE_PIXELS, MAX_PHOTO_SIDE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .jpeg({ quality: PHOTO_JPEG_QUALITY })
    .toBuffer();
}

export async function evaluatePhoto(
  visionAdapter: VisionAdapter,
  directory: string,
  label: PhotoLabel,
): Promise<PhotoResult> {
  const photo = await loadPhoto(path.join(directory, label.file));
  const signal = AbortSignal.timeout(SCAN_DEADLINE_MS);
  const startTime = performance.now();
  let tiles: Tile[] = [];
  let errorMessage: string | null = null;
  try {
    const requestBody = await visionAdapter.prepareRequest(photo);
    const reading = await visionAdapter.readTiles(requestBody, signal);
    tiles = reading.map(({ tile }) => tile);
  } catch (error) {
    errorMessage = describeError(error);
  }
  const latencyMs = Math.round(performance.now() - startTime);
  return { file: label.file, latencyMs, errorMessage, ...compareReading(label.tiles, tiles) };
}
