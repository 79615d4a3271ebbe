import { z } from 'zod';
import { TILE_CODES } from '../scoring/tiles';
import { quotaSchema } from './quota';

export const PHOTO_CONTENT_TYPE = 'image/jpeg';
/** The quality, from 0 to 100, at which the app encodes a photo. */
export const PHOTO_JPEG_QUALITY = 85;
export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
/** Applies to both the width and the height. */
export const MAX_PHOTO_SIDE_PIXELS = 1600;

const fractionSchema = z.number().min(0).max(1);

/** `draw` is to the right of the row and `discard` is above it; each holds the winning tile. */
export const tileZoneSchema = z.enum(['hand', 'draw', 'discard']);
export type TileZone = z.infer<typeof tileZoneSchema>;

export const tileSchema = z.object({ code: z.enum(TILE_CODES), red: z.boolean() });

const recognizedTileSchema = z.object({
  tile: tileSchema,
  confidence: fractionSchema,
  /** Fractions of the photo's size, measured from its top left corner. */
  box: z.object({ x: fractionSchema, y: fractionSchema, w: fractionSchema, h: fractionSchema }),
  zone: tileZoneSchema,
});
export type RecognizedTile = z.infer<typeof recognizedTileSchema>;

export const scanResponseSchema = z.object({
  /** In photographed order, left to right. Boxes are approximate, so do not sort by them. */
  tiles: z.array(recognizedTileSchema).min(1),
  quota: quotaSchema,
});
export type ScanResponse = z.infer<typeof scanResponseSchema>;
