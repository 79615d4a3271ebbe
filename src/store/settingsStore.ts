import { z } from 'zod';
import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { LANGUAGES } from '../localization/languages';
import { DEFAULT_RULES } from '../scoring/defaults';
import type { RuleSettings } from '../scoring/types';
import { createPersistOptions } from './createPersistOptions';
import { PERSISTED_KEYS } from './persistedKeys';
import { rulesSchema } from './rulesSchema';
import type { PersistedStore, StoreDependencies } from './storeTypes';

const settingsSchema = z.object({
  rules: rulesSchema,
  language: z.enum([...LANGUAGES, 'system']),
  hasTileLabels: z.boolean(),
  isHapticsEnabled: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  rules: DEFAULT_RULES,
  language: 'system',
  hasTileLabels: true,
  isHapticsEnabled: true,
};

export interface SettingsState extends Settings {
  updateSettings(changes: Partial<Settings>): void;
  updateRules(changes: Partial<RuleSettings>): void;
}

export function createSettingsStore({
  services,
  showToast,
}: StoreDependencies): PersistedStore<SettingsState> {
  return createStore<SettingsState>()(
    persist(
      set => ({
        ...DEFAULT_SETTINGS,
        updateSettings: changes => set(changes),
        updateRules: changes => set(({ rules }) => ({ rules: { ...rules, ...changes } })),
      }),
      createPersistOptions({
        storage: services.storage,
        key: PERSISTED_KEYS.settings,
        schema: settingsSchema,
        // Scoring under the default rules without saying so would give wrong scores.
        onReadError: () => showToast({ kind: 'error', messageKey: 'settings.loadFailed' }),
        onWriteError: () => showToast({ kind: 'error', messageKey: 'common.saveFailed' }),
      }),
    ),
  );
}
