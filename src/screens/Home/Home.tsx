import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import HistoryIcon from 'lucide-react-native/icons/history';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ScanLine from 'lucide-react-native/icons/scan-line';
import SettingsIcon from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ThreePlayerPill from '../../components/mahjong/ThreePlayerPill/ThreePlayerPill';
import ScanCounter from '../../components/scan/ScanCounter/ScanCounter';
import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Screen from '../../components/ui/Screen/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { useScreenLayout } from '../../hooks/useScreenLayout';
import type { RouteProps } from '../../navigation/routes';
import { useDraftStore, useSettingsStore } from '../../store/StoresContext';
import styles from './Home.style';
import HomeBrand from './HomeBrand';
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
  const { isCompactHeight, isLandscape } = useScreenLayout();
  const hasTwoColumns = isLandscape && isCompactHeight;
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
      <ScreenScrollView
        contentContainerStyle={hasTwoColumns ? styles.twoColumnContent : styles.content}
      >
        <View style={[styles.statusRow, hasTwoColumns && styles.twoColumnStatusRow]}>
          {players === 3 && <ThreePlayerPill />}
          <ScanCounter />
        </View>
        <View style={hasTwoColumns ? styles.twoColumnBody : styles.body}>
          <View style={hasTwoColumns && styles.brandColumn}>
            <HomeBrand />
          </View>
          <View
            style={[
              styles.menu,
              isCompactHeight && styles.compactMenu,
              hasTwoColumns && styles.menuColumn,
            ]}
          >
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
