import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { I18nextProvider } from 'react-i18next';

import { i18n } from './i18n';
import { DEFAULT_LANGUAGE, type Language } from './languages';

const LanguageContext = createContext<Language>(DEFAULT_LANGUAGE);

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactElement {
  // One instance per language switches translations and bundled content in the same render.
  const instance = useMemo(() => i18n.cloneInstance({ lng: language }), [language]);

  return (
    <LanguageContext value={language}>
      <I18nextProvider i18n={instance}>{children}</I18nextProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useContext(LanguageContext);
}
