import type { InitialState } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import styles from './App.style';
import TermSheetProvider from './components/mahjong/TermSheetProvider/TermSheetProvider';
import { ReducedMotionProvider } from './hooks/useReducedMotion';
import { LanguageProvider } from './localization/LanguageContext';
import { resolveLanguage } from './localization/languages';
import AppNavigator from './navigation/AppNavigator';
import ErrorBoundary from './screens/Recovery/ErrorBoundary';
import type { Services } from './services/Services';
import { ServicesContext } from './services/ServicesContext';
import { loadStores, type Stores } from './store/loadStores';
import { StoresContext, useSettingsStore } from './store/StoresContext';

interface AppProps {
  services: Services;
  /** The initial navigation stack; Home by default. */
  initialState?: InitialState;
}

function LocalizedApp({ services, initialState }: AppProps): ReactElement {
  const languageSetting = useSettingsStore(state => state.language);
  const language = resolveLanguage(languageSetting, services.deviceInfo.getLanguageCodes());

  return (
    <LanguageProvider language={language}>
      <ErrorBoundary>
        <TermSheetProvider>
          <AppNavigator initialState={initialState} />
        </TermSheetProvider>
      </ErrorBoundary>
    </LanguageProvider>
  );
}

export default function App({ services, initialState }: AppProps): ReactElement {
  const [stores, setStores] = useState<Stores | null>(null);

  useEffect(() => {
    loadStores(services).then(setStores);
  }, [services]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ReducedMotionProvider>
        <SafeAreaProvider>
          <ServicesContext value={services}>
            <StoresContext value={stores}>
              {stores && <LocalizedApp services={services} initialState={initialState} />}
            </StoresContext>
          </ServicesContext>
        </SafeAreaProvider>
      </ReducedMotionProvider>
    </GestureHandlerRootView>
  );
}
