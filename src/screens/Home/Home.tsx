import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HistoryIcon from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThreePlayerPill from '../../components/mahjong/ThreePlayerPill/ThreePlayerPill';
import TileFan from '../../components/mahjong/TileFan/TileFan';
import ScanCounter from '../../components/scan/ScanCounter/ScanCounter';
import AppText from '../../components/ui/AppText/AppText';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Glow from '../../components/ui/Glow/Glow';
import Screen from '../../components/ui/Screen/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { RouteProps } from '../../navigation/routes';
import { useDraftStore, useSettingsStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import styles from './Home.style';
import HomeMenuItem from './HomeMenuItem';

const MENU_ITEMS = [
  { routeName: 'Camera', labelKey: 'home.scanHand', icon: ScanLine },
  { routeName: 'Editor', labelKey: 'common.pickTiles', icon: LayoutGrid },
  { routeName: 'Learn', labelKey: 'home.learn', icon: GraduationCap },
  { routeName: 'History', labelKey: 'home.history', icon: HistoryIcon },
  { routeName: 'Settings', labelKey: 'home.settings', icon: SettingsIcon },
] as const;

export default function Home({ navigation }: RouteProps<'Home'>): ReactElement {
  const { t } = useTranslation();
  const { isCompactHeight } = useScreenLayout();
  const players = useSettingsStore(state => state.rules.players);
  const prepareManualEntry = useDraftStore(state => state.prepareManualEntry);

  function openRoute(routeName: (typeof MENU_ITEMS)[number]['routeName']): void {
    if (routeName === 'Editor') {
      prepareManualEntry();
    }
    navigation.navigate(routeName);
  }

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <View style={styles.statusRow}>
          {players === 3 && <ThreePlayerPill />}
          <ScanCounter />
        </View>
        <View style={styles.column}>
          <FadeIn style={styles.brand}>
            <View>
              <Glow width={320} height={isCompactHeight ? 180 : 240} />
              <TileFan notation="1p R 1s" tileWidth={isCompactHeight ? 56 : 78} />
            </View>
            <AppText
              role="heading"
              variant="score"
              style={isCompactHeight ? styles.compactName : styles.name}
            >
              {t('common.appName')}
            </AppText>
            <AppText color={colors.textSecondary} isCentered>
              {t('home.tagline')}
            </AppText>
          </FadeIn>
          <View style={[styles.menu, isCompactHeight && styles.compactMenu]}>
            {MENU_ITEMS.map(({ routeName, labelKey, icon }, index) => (
              <FadeIn
                key={routeName}
                staggerIndex={index + 1}
                from={index % 2 === 0 ? 'left' : 'right'}
              >
                <HomeMenuItem
                  label={t(labelKey)}
                  icon={icon}
                  isMain={index === 0}
                  onPress={() => openRoute(routeName)}
                />
              </FadeIn>
            ))}
          </View>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
