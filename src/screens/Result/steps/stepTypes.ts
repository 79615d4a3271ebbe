import type { TFunction } from 'i18next';

import type { Language } from '../../../localization/languages';
import type { WinResult } from '../../../scoring/resultTypes';
import type { ScoringInput, Tile } from '../../../scoring/types';
import type { YakuId } from '../../../scoring/yaku/yakuIds';

export interface StepInput extends ScoringInput {
  result: WinResult;
  t: TFunction;
  language: Language;
}

export interface IndicatedDora {
  indicator: Tile;
  dora: Tile;
  /** The hand or its extracted Norths include `dora`. */
  isHeld: boolean;
}

export interface StepItem {
  /** Unique across all steps. */
  id: string;
  title: string;
  subtitle?: string;
  value: string;
  /** Term markup. */
  explanation: string;
  /** The item is the sum of earlier items. */
  isTotal?: boolean;
  tileIdx?: readonly number[];
  includesNorths?: boolean;
  indicatedDora?: IndicatedDora[];
  yakuId?: YakuId;
}

export interface Step {
  /** Term markup. */
  title: string;
  value: string;
  items: StepItem[];
  /** Term markup. */
  note?: string;
}
