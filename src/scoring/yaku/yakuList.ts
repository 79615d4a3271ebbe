import { HONOR_YAKU } from './honorYaku';
import { SEQUENCE_YAKU } from './sequenceYaku';
import { SHAPE_YAKU } from './shapeYaku';
import { SITUATION_YAKU } from './situationYaku';
import { SUIT_YAKU } from './suitYaku';
import { TERMINAL_YAKU } from './terminalYaku';
import { TRIPLET_YAKU } from './tripletYaku';
import type { YakuDefinition, YakuHan } from './yakuDefinition';
import type { YakuId } from './yakuIds';

/** In the order in which a result lists its yaku. */
export const YAKU_DEFINITIONS: readonly YakuDefinition[] = [
  ...SITUATION_YAKU,
  ...HONOR_YAKU,
  ...SEQUENCE_YAKU,
  ...TERMINAL_YAKU,
  ...SHAPE_YAKU,
  ...TRIPLET_YAKU,
  ...SUIT_YAKU,
];

export const YAKU_HAN = Object.fromEntries(
  YAKU_DEFINITIONS.map(({ id, closedHan, openHan }) => [id, { closedHan, openHan }]),
) as Readonly<Record<YakuId, YakuHan>>;
