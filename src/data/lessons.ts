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

export interface LessonDoraPair {
  indicator: TileCode;
  dora: TileCode;
}

export interface LessonPayment {
  amount: number;
  label: Localized<string>;
}

export interface LessonSeats {
  roundWind: WinContext['roundWind'];
  highlightedSeat: Wind;
  /** Says why `highlightedSeat` is highlighted. */
  label?: Localized<string>;
}

export type LessonPicture =
  | { kind: 'tiles'; groups: LessonTileGroup[] }
  | { kind: 'dora'; pairs: LessonDoraPair[] }
  | { kind: 'sticks'; payments: LessonPayment[] }
  | ({ kind: 'seats' } & LessonSeats);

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

/** Returns the first uncompleted lesson after `currentId`, wrapping around to the first lesson. */
export function findNextLesson(
  completedIds: readonly string[],
  currentId?: LessonId,
): Lesson | undefined {
  const startIndex = LESSONS.findIndex(lesson => lesson.id === currentId) + 1;
  return [...LESSONS.slice(startIndex), ...LESSONS.slice(0, startIndex)].find(
    ({ id }) => id !== currentId && !completedIds.includes(id),
  );
}
