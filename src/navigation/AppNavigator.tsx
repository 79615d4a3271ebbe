import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
  type Theme,
} from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { StatusBar, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import ToastHost from '../components/ui/ToastHost/ToastHost';
import type { LessonId } from '../data/lessons';
import { useIsForeground } from '../hooks/useIsForeground';
import { useQuotaRefresh } from '../hooks/useQuotaRefresh';
import type { OrientationLock } from '../services/deviceServices';
import { useServices } from '../services/ServicesContext';
import { useHistoryStore } from '../store/StoresContext';
import { colors } from '../styles/theme';
import styles from './AppNavigator.style';
import RootStack from './RootStack';
import type { RouteName, RouteParams } from './routes';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.launch },
};

/** These routes hide the banner and the status bar. Every other route is portrait. */
const FULL_SCREEN_ORIENTATIONS: Partial<Record<RouteName, OrientationLock>> = {
  Camera: 'landscape',
  TableDisplay: 'none',
};

interface AppNavigatorProps {
  initialState?: InitialState;
}

export default function AppNavigator({ initialState }: AppNavigatorProps): ReactElement {
  const { adProvider, orientation } = useServices();
  const { bottom, left, right } = useSafeAreaInsets();
  const navigationRef = useNavigationContainerRef<RouteParams>();
  const [orientationLock, setOrientationLock] = useState<OrientationLock>('portrait');
  const [currentLessonId, setCurrentLessonId] = useState<LessonId>();
  const isFullScreen = orientationLock !== 'portrait';
  const isForeground = useIsForeground();
  const loadFirstHistoryPage = useHistoryStore(state => state.loadFirstPage);
  useQuotaRefresh();

  // History then opens with its entries instead of a spinner.
  useEffect(() => {
    loadFirstHistoryPage();
  }, [loadFirstHistoryPage]);

  // A scan can finish and leave Camera in the background, where the system does not rotate the app.
  useEffect(() => {
    if (isForeground) {
      orientation.setOrientationLock(orientationLock);
    }
  }, [orientation, orientationLock, isForeground]);

  // A render error unmounts the navigator, and the recovery screen is portrait.
  useEffect(() => () => orientation.setOrientationLock('portrait'), [orientation]);

  function handleRouteChange(): void {
    const route = navigationRef.getCurrentRoute();
    setOrientationLock(FULL_SCREEN_ORIENTATIONS[route?.name ?? 'Home'] ?? 'portrait');
    setCurrentLessonId(route?.name === 'Lesson' ? route.params.lessonId : undefined);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      initialState={initialState}
      onReady={handleRouteChange}
      onStateChange={handleRouteChange}
    >
      <StatusBar barStyle="light-content" hidden={isFullScreen} />
      <View style={styles.screens}>
        <RootStack />
        <ToastHost />
      </View>
      <View
        style={[
          styles.banner,
          { paddingBottom: bottom, paddingLeft: left, paddingRight: right },
          isFullScreen && styles.hidden,
        ]}
      >
        <adProvider.Banner
          currentLessonId={currentLessonId}
          onOpenLesson={lessonId => navigationRef.navigate('Lesson', { lessonId })}
        />
      </View>
      <adProvider.RewardedAdHost />
    </NavigationContainer>
  );
}
