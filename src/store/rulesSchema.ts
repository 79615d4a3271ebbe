import { z } from 'zod';

/** The rules in storage format version 1, in the settings and in each history entry. */
export const rulesSchema = z.object({
  players: z.literal([3, 4]),
  redDora: z.boolean(),
  openTanyao: z.boolean(),
  kiriageMangan: z.boolean(),
  sanmaTsumo: z.enum(['loss', 'split']),
  northDora: z.boolean(),
});
