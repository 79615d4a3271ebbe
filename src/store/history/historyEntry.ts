import uuid from 'react-native-uuid';
import type { z } from 'zod';

import type { HandSource } from '../../editor/draft';
import type { WinResult } from '../../scoring/resultTypes';
import { compareTiles } from '../../scoring/tiles';
import type { ScoringInput } from '../../scoring/types';
import { PERSISTED_KEYS } from '../persistedKeys';
import { entrySchemaV1, scoringInputSchema } from './entrySchemaV1';

interface ScoredHand extends ScoringInput {
  result: WinResult;
  source: HandSource;
}

export interface ScoredDraft extends ScoredHand {
  draftId: string;
}

export interface HistoryEntry extends ScoredHand {
  id: string;
  /** ISO 8601 in UTC, so string order is time order. */
  createdAt: string;
}

export function createEntry({ hand, context, rules, result, source }: ScoredHand): HistoryEntry {
  const createdAt = new Date().toISOString();
  return { id: uuid.v4(), createdAt, hand, context, rules, result, source };
}

/** Equal for one draft with the same tiles, answers and rules. */
export function getDraftFingerprint({ draftId, hand, context, rules }: ScoredDraft): string {
  const sortedHand = { ...hand, concealed: [...hand.concealed].sort(compareTiles) };
  // Parsing puts the properties in a fixed order.
  return JSON.stringify([draftId, scoringInputSchema.parse({ hand: sortedHand, context, rules })]);
}

/** Keys sort by time, so a page of entries is selected without reading any value. */
export function getEntryKey({ createdAt, id }: HistoryEntry): string {
  return `${PERSISTED_KEYS.historyEntryPrefix}${createdAt}:${id}`;
}

// The next two functions type-check the schema against the engine's types, one direction each.

export function serializeEntry(entry: HistoryEntry): string {
  const storedEntry: z.input<typeof entrySchemaV1> = { ...entry, version: 1 };
  return JSON.stringify(entrySchemaV1.parse(storedEntry));
}

/** @throws if `json` is corrupt or has an unknown format version. */
export function parseEntry(json: string): HistoryEntry {
  const { id, createdAt, hand, context, rules, result, source } = entrySchemaV1.parse(
    JSON.parse(json),
  );
  return { id, createdAt, hand, context, rules, result, source };
}
