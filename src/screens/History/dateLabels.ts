import { i18n } from '../../localization/i18n';
import type { Language, Localized } from '../../localization/languages';
import { getDayStart } from './historyItems';

const DATE_LOCALES: Localized<string> = { en: 'en-GB', ja: 'ja-JP' };

export interface DateLabels {
  formatDay(dayStart: number): string;
  formatTime(createdAt: string): string;
}

/** An Intl.DateTimeFormat is slow to construct, so all rows share these. */
export function createDateLabels(language: Language, todayStart: number): DateLabels {
  const t = i18n.getFixedT(language);
  const locale = DATE_LOCALES[language];
  const timeFormat = new Intl.DateTimeFormat(locale, { hour: '2-digit', minute: '2-digit' });
  const dayOptions = { month: 'long', day: 'numeric' } as const;
  const dayFormat = new Intl.DateTimeFormat(locale, dayOptions);
  const dayWithYearFormat = new Intl.DateTimeFormat(locale, { ...dayOptions, year: 'numeric' });

  return {
    formatDay(dayStart) {
      if (dayStart === todayStart) {
        return t('history.today');
      }
      if (dayStart === getDayStart(todayStart, -1)) {
        return t('history.yesterday');
      }
      const isCurrentYear = new Date(dayStart).getFullYear() === new Date(todayStart).getFullYear();
      return (isCurrentYear ? dayFormat : dayWithYearFormat).format(dayStart);
    },
    formatTime: createdAt => timeFormat.format(Date.parse(createdAt)),
  };
}
