/** Every key that the app writes to the key-value storage. */
export const PERSISTED_KEYS = {
  settings: 'settings',
  lessonProgress: 'lessonProgress',
  quota: 'quota',
  /** Followed by `<createdAt>:<id>`. */
  historyEntryPrefix: 'history:',
} as const;
