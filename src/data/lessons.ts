import type { Localized } from '../localization/languages';
import type { MeldType, TileCode, WinContext, Wind } from '../scoring/types';
import { getEntryById } from './getEntryById';
import lessonsJson from './lessons.json';

export const LESSON_IDS = ['winningShape', 'rounds', 'calls', 'dora', 'scoring'] as const;

export type LessonId = (typeof LESSON_IDS)[number];

export interface LessonTileGroup {
  /** Tile notation. */
  tiles: string;
  meldType?: MeldType;
  label?: Localized<string>;
  /** Indexes into this group's `tiles`. */
  highlightedTileIndexes?: number[];
  /** The group shows a mistake, which `label` names. */
  isInvalid?: boolean;
}

export type LessonPicture =
  | { kind: 'tiles'; groups: LessonTileGroup[] }
  | { kind: 'dora'; pairs: { indicator: TileCode; dora: TileCode }[] }
  | { kind: 'sticks'; payments: { amount: number; label: Localized<string> }[] }
  | { kind: 'seats'; roundWind: WinContext['roundWind']; highlightedSeat: Wind };

export interface LessonPage {
  id: string;
  picture: LessonPicture;
  /** `body` is term markup. */
  text: Localized<{ title: string; body: string }>;
}

export type LessonOption = {
  id: string;
  isCorrect: boolean;
  /** Term markup. It gives the reason only; the screen states right or wrong. */
  feedback: Localized<string>;
} & ({ kind: 'text'; label: Localized<string> } | { kind: 'tiles'; tiles: string });

export interface LessonQuestion {
  picture: LessonPicture;
  prompt: Localized<string>;
  options: LessonOption[];
}

export interface Lesson {
  id: LessonId;
  /** Tile notation. */
  emblemTile: string;
  text: Localized<{ title: string; summary: string }>;
  pages: LessonPage[];
  question: LessonQuestion;
}

export const LESSONS = lessonsJson as readonly Lesson[];

export function getLesson(id: LessonId): Lesson {
  return getEntryById(LESSONS, id);
}
