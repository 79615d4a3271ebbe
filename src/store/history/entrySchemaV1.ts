import { z } from 'zod';

import { listHandTiles, TILE_CODES } from '../../scoring/tiles';
import { YAKU_IDS } from '../../scoring/yaku/yakuIds';
import { rulesSchema } from '../rulesSchema';

// Format version 1 is frozen; docs/storage.md explains how to add a version. The committed
// fixture holds every tile code and yaku id, so renaming one fails its test.

const countSchema = z.int().nonnegative();
const tileIndexesSchema = z.array(countSchema);
const tileCodeSchema = z.enum(TILE_CODES);
const tileSchema = z.object({ code: tileCodeSchema, red: z.boolean() });
const tilesSchema = z.array(tileSchema);
const meldTypeSchema = z.enum(['chi', 'pon', 'kan_open', 'kan_closed', 'kan_added']);
const winTypeSchema = z.enum(['tsumo', 'ron']);
const reasonSchema = z.enum(['whiteDragon', 'greenDragon', 'redDragon', 'seatWind', 'roundWind']);

const handSchema = z.object({
  concealed: tilesSchema,
  melds: z.array(z.object({ type: meldTypeSchema, tiles: tilesSchema })),
  winTile: tileSchema,
  northCount: countSchema,
});

const contextSchema = z.object({
  winType: winTypeSchema,
  isDealer: z.boolean(),
  roundWind: z.enum(['E', 'S']),
  seatWind: z.enum(['E', 'S', 'W', 'N']),
  riichi: z.enum(['none', 'riichi', 'double']),
  ippatsu: z.boolean(),
  haitei: z.boolean(),
  rinshan: z.boolean(),
  chankan: z.boolean(),
  firstDraw: z.boolean(),
  honba: countSchema,
  riichiSticks: countSchema,
  doraIndicators: tilesSchema,
  uraIndicators: tilesSchema,
});

const handSetSchema = z.object({
  kind: z.enum(['sequence', 'triplet', 'kan', 'pair', 'orphans']),
  code: tileCodeSchema,
  meldType: meldTypeSchema.nullable(),
  tileIdx: tileIndexesSchema,
});

const yakuSchema = z.object({
  id: z.enum(YAKU_IDS),
  han: countSchema,
  tileIdx: tileIndexesSchema,
  reason: reasonSchema.nullable(),
});

const doraSchema = z.object({
  kind: z.enum(['dora', 'ura', 'red', 'north']),
  han: countSchema,
  tileIdx: tileIndexesSchema,
});

const fuFields = { fu: countSchema, tileIdx: tileIndexesSchema };
const fuItemSchema = z.discriminatedUnion('id', [
  z.object({
    ...fuFields,
    id: z.enum(['base', 'sevenPairs', 'closedRon', 'tsumo', 'openMinimum']),
  }),
  z.object({ ...fuFields, id: z.literal('pinfu'), winType: winTypeSchema }),
  z.object({
    ...fuFields,
    id: z.enum(['triplet', 'kan']),
    code: tileCodeSchema,
    isConcealed: z.boolean(),
    isTerminalOrHonor: z.boolean(),
    isCompletedByRon: z.boolean(),
  }),
  z.object({ ...fuFields, id: z.literal('valuePair'), code: tileCodeSchema, reason: reasonSchema }),
  z.object({ ...fuFields, id: z.literal('wait'), wait: z.enum(['kanchan', 'penchan', 'tanki']) }),
  z.object({ ...fuFields, id: z.literal('rounding'), unroundedFu: countSchema }),
]);

const paymentSchema = z.object({
  payer: z.enum(['discarder', 'dealer', 'nonDealer']),
  amount: countSchema,
  multiplier: z.literal([1, 2, 4, 6]),
  baseShare: countSchema,
  splitExtra: countSchema,
  honbaBonus: countSchema,
  sticks: z.object({ 10000: countSchema, 5000: countSchema, 1000: countSchema, 100: countSchema }),
  easierPayment: z.object({ amount: countSchema, change: countSchema }).nullable(),
});

const resultSchema = z.object({
  valid: z.literal(true),
  isOpen: z.boolean(),
  shape: z.enum(['standard', 'sevenPairs', 'thirteenOrphans']),
  sets: z.array(handSetSchema),
  winSetIndex: countSchema,
  wait: z.enum(['ryanmen', 'kanchan', 'penchan', 'shanpon', 'tanki', 'kokushi']),
  yaku: z.array(yakuSchema).min(1),
  dora: z.array(doraSchema),
  doraHan: countSchema,
  han: countSchema,
  fu: countSchema,
  fuItems: z.array(fuItemSchema),
  yakumanCount: countSchema,
  basicPoints: countSchema,
  limit: z.enum(['none', 'mangan', 'haneman', 'baiman', 'sanbaiman', 'yakuman']),
  isKiriage: z.boolean(),
  points: countSchema,
  payments: z.array(paymentSchema).min(1),
  riichiStickPoints: countSchema,
  total: countSchema,
});

export const scoringInputSchema = z.object({
  hand: handSchema,
  context: contextSchema,
  rules: rulesSchema,
});

export const entrySchemaV1 = z
  .object({
    version: z.literal(1),
    id: z.string(),
    createdAt: z.iso.datetime({ precision: 3 }),
    source: z.enum(['camera', 'manual']),
    ...scoringInputSchema.shape,
    result: resultSchema,
  })
  .refine(
    ({ result }) => result.winSetIndex < result.sets.length,
    'result.winSetIndex is out of range for result.sets',
  )
  .refine(({ hand, result }) => {
    const tileCount = listHandTiles(hand).length;
    return [...result.sets, ...result.yaku, ...result.dora, ...result.fuItems].every(item =>
      item.tileIdx.every(tileIndex => tileIndex < tileCount),
    );
  }, 'a tileIdx in result is out of range for hand');
