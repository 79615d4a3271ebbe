import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useLanguage } from '../../localization/LanguageContext';
import { createDateLabels, type DateLabels } from './dateLabels';
import { getDayStart } from './historyItems';

/** Returns new labels when the local day changes, so "Today" stays correct past midnight. */
export function useDateLabels(): DateLabels {
  const language = useLanguage();
  const [todayStart, setTodayStart] = useState(() => getDayStart(Date.now()));

  useEffect(() => {
    const updateTodayStart = (): void => setTodayStart(getDayStart(Date.now()));
    const timer = setTimeout(updateTodayStart, getDayStart(todayStart, 1) - Date.now());
    // Timers pause in the background.
    const subscription = AppState.addEventListener('change', updateTodayStart);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [todayStart]);

  return useMemo(() => createDateLabels(language, todayStart), [language, todayStart]);
}
