import { colors } from './theme';

/** The colours that cards, pills and icon badges use for each meaning. */
export const tones = {
  neutral: { foreground: colors.text, background: colors.card, border: colors.cardBorder },
  accent: { foreground: colors.accent, background: colors.accentTint, border: colors.accent },
  valid: { foreground: colors.valid, background: colors.validTint, border: colors.validBorder },
  warning: {
    foreground: colors.warning,
    background: colors.warningTint,
    border: colors.warningBorder,
  },
  invalid: {
    foreground: colors.invalid,
    background: colors.invalidTint,
    border: colors.invalidBorder,
  },
} as const;

export type Tone = keyof typeof tones;
