import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import FadeIn from '../../components/ui/FadeIn/FadeIn';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import AboutGroup from './AboutGroup';
import AppGroup from './AppGroup';
import PlayersGroup from './PlayersGroup';
import RulesGroup from './RulesGroup';

const GROUPS = [PlayersGroup, RulesGroup, AppGroup, AboutGroup];

export default function Settings(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('settings.title')} />
      <ScreenScrollView>
        {GROUPS.map((Group, index) => (
          <FadeIn key={index} staggerIndex={index}>
            <Group />
          </FadeIn>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
