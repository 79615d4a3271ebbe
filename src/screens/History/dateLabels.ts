import { i18n } from '../../localization/i18n';
import type { Language, Localized } from '../../localization/languages';

/** These apply when the device is set to another language than the app. */
const FALLBACK_LOCALES: Localized<string> = { en: 'en-GB', ja: 'ja-JP' };

export interface DateLabels {
  formatDay(createdAt: string): string;
  formatTime(createdAt: string): string;
}

interface DateLabelOptions {
  language: Language;
  /** A BCP 47 tag. Its region selects the date order and the 12-hour or 24-hour clock. */
  deviceLocale: string;
  currentTime: number;
}

/** Returns the timestamp of local midnight, `dayOffset` calendar days after the day of `time`. */
export function getDayStart(time: number | string, dayOffset: number = 0): number {
  const date = new Date(time);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate() + dayOffset).getTime();
}

/** An Intl.DateTimeFormat is slow to construct, so all rows share these. */
export function createDateLabels({
  language,
  deviceLocale,
  currentTime,
}: DateLabelOptions): DateLabels {
  const t = i18n.getFixedT(language);
  const locale = deviceLocale.startsWith(`${language}-`)
    ? deviceLocale
    : FALLBACK_LOCALES[language];
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: 'numeric', minute: '2-digit' });
  const dayOptions = { month: 'long', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });

  return {
    formatDay(createdAt) {
      const dayStart = getDayStart(createdAt);
      if (dayStart === getDayStart(currentTime)) {
        return t('history.today');
      }
      if (dayStart === getDayStart(currentTime, -1)) {
        return t('history.yesterday');
      }
      const date = new Date(createdAt);
      const isCurrentYear = date.getFullYear() === new Date(currentTime).getFullYear();
      return (isCurrentYear ? dayFormat : dayWithYearFormat).format(date);
    },
    formatTime: createdAt => timeFormat.format(new Date(createdAt)),
  };
}
