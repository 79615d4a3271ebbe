import type { Localized } from '../localization/languages';
import { getEntryById } from './getEntryById';
import termsJson from './terms.json';

export const TERM_IDS = [
  'han',
  'fu',
  'yaku',
  'yakuman',
  'mangan',
  'basicPoints',
  'pointStick',
  'honba',
  'riichiStick',
  'dora',
  'uraDora',
  'redDora',
  'northDora',
  'riichi',
  'ippatsu',
  'tsumo',
  'ron',
  'furiten',
  'tenpai',
  'wait',
  'dealer',
  'roundWind',
  'seatWind',
  'wall',
  'call',
  'chi',
  'pon',
  'kan',
  'closedHand',
  'set',
  'run',
  'triplet',
  'pair',
  'suit',
  'terminal',
  'honor',
  'wind',
  'dragon',
] as const;

export type TermId = (typeof TERM_IDS)[number];

interface TermText {
  title: string;
  /** The term's other name, or its reading. */
  subtitle: string;
  /** Term markup. */
  body: string;
}

export interface Term {
  id: TermId;
  /** Tile notation in which spaces separate groups. */
  tiles?: string;
  /** `called` turns one tile of each group sideways; `arrow` points from one tile to another. */
  tileLayout?: 'called' | 'arrow';
  /** Additional search keywords in any language. */
  aliases: string[];
  text: Localized<TermText>;
}

export const TERMS = termsJson as readonly Term[];

export function getTerm(id: TermId): Term {
  return getEntryById(TERMS, id);
}
