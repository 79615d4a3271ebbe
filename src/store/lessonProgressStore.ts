import { z } from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { LessonId } from '../data/lessons';
import { createPersistOptions } from './createPersistOptions';
import { PERSISTED_KEYS } from './persistedKeys';
import type { PersistedStore, StoreDependencies } from './storeTypes';

const lessonProgressSchema = z.object({ completedLessonIds: z.array(z.string()) });

interface LessonProgressState extends z.infer<typeof lessonProgressSchema> {
  completeLesson(lessonId: LessonId): void;
}

export function createLessonProgressStore({
  services,
  showToast,
}: StoreDependencies): PersistedStore<LessonProgressState> {
  return createStore<LessonProgressState>()(
    persist(
      (set): LessonProgressState => ({
        completedLessonIds: [],
        completeLesson: lessonId =>
          set(state => ({
            completedLessonIds: [...new Set([...state.completedLessonIds, lessonId])],
          })),
      }),
      createPersistOptions({
        storage: services.storage,
        key: PERSISTED_KEYS.lessonProgress,
        schema: lessonProgressSchema,
        onWriteError: () => showToast({ kind: 'error', messageKey: 'common.saveFailed' }),
      }),
    ),
  );
}
