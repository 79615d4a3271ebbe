import { useEffect, useMemo, useState } from 'react';
import { AppState } from 'react-native';

import { useLanguage } from '../../localization/LanguageContext';
import { createDateLabels, getDayStart, type DateLabels } from './dateLabels';

/**
 * Returns new labels at local midnight and on each return to the foreground, because the date,
 * time zone and region can all change in the background.
 */
export function useDateLabels(): DateLabels {
  const language = useLanguage();
  const [currentTime, setCurrentTime] = useState(Date.now);

  useEffect(() => {
    const midnightDelayMs = getDayStart(currentTime, 1) - Date.now();
    const timer = setTimeout(() => setCurrentTime(Date.now()), midnightDelayMs);
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        setCurrentTime(Date.now());
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [currentTime]);

  return useMemo(() => {
    const deviceLocale = new Intl.DateTimeFormat().resolvedOptions().locale;
    return createDateLabels({ language, deviceLocale, currentTime });
  }, [language, currentTime]);
}
