import { z } from 'zod';
import { tileZoneSchema, type RecognizedTile } from '../../../src/protocol/scan';
import { formatTile, parseTile } from '../../../src/scoring/notation';
import { TILE_ROWS } from '../../../src/scoring/tileRows';
import { RelayError } from '../RelayError';

export const COORDINATE_SCALE = 1000;
/** A complete mahjong set. */
const MAX_TILE_COUNT = 136;

// Models disagree on the order of coordinates in an array, so each edge has a name.
const modelTileSchema = z.object({
  code: z.enum(TILE_ROWS.flat().map(formatTile)),
  confidence: z.number(),
  zone: tileZoneSchema,
  left: z.number(),
  top: z.number(),
  right: z.number(),
  bottom: z.number(),
});
export type ModelTile = z.infer<typeof modelTileSchema>;

/** The schema that the model receives. It has no numeric bounds, which some servers reject. */
export const READING_JSON_SCHEMA = z.toJSONSchema(z.object({ tiles: z.array(modelTileSchema) }), {
  target: 'openapi-3.0',
});

const coordinateSchema = z
  .number()
  .catch(0)
  .transform(coordinate => Math.min(Math.max(coordinate, 0), COORDINATE_SCALE));

// An invalid box or confidence does not fail a scan. Confidence 0 makes the app outline the tile.
const acceptedTileSchema = modelTileSchema.extend({
  confidence: z.number().min(0).max(1).catch(0),
  left: coordinateSchema,
  top: coordinateSchema,
  right: coordinateSchema,
  bottom: coordinateSchema,
});
const acceptedReadingSchema = z.object({ tiles: z.array(acceptedTileSchema).max(MAX_TILE_COUNT) });

/** A server that ignores `response_format` may wrap the object in prose or a code fence. */
function parseEmbeddedJson(content: string): unknown {
  try {
    return JSON.parse(content.slice(content.indexOf('{'), content.lastIndexOf('}') + 1));
  } catch {
    throw new RelayError('vision_failed', 'the reading is not JSON');
  }
}

function convertModelTile(modelTile: ModelTile): RecognizedTile {
  const { code, confidence, zone, left, top, right, bottom } = modelTile;
  const box = {
    x: Math.min(left, right) / COORDINATE_SCALE,
    y: Math.min(top, bottom) / COORDINATE_SCALE,
    w: Math.abs(right - left) / COORDINATE_SCALE,
    h: Math.abs(bottom - top) / COORDINATE_SCALE,
  };
  return { tile: parseTile(code), confidence, box, zone };
}

/** Parses the text of the model's message. Errors never quote `content`. */
export function parseReading(content: string): RecognizedTile[] {
  const result = acceptedReadingSchema.safeParse(parseEmbeddedJson(content));
  if (!result.success) {
    const fieldPath = result.error.issues[0].path.join('.');
    throw new RelayError('vision_failed', `the reading has an invalid value at ${fieldPath}`);
  }
  return result.data.tiles.map(convertModelTile);
}
