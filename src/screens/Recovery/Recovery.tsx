import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar } from 'react-native';

import Button from '../../components/ui/Button/Button';
import EmptyState from '../../components/ui/EmptyState/EmptyState';
import Icon from '../../components/ui/Icon/Icon';
import Screen from '../../components/ui/Screen/Screen';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { colors } from '../../styles/theme';

interface RecoveryProps {
  onRestart(): void;
}

export default function Recovery({ onRestart }: RecoveryProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen>
      <StatusBar barStyle="light-content" />
      <ScreenScrollView>
        <EmptyState
          illustration={<Icon icon={TriangleAlert} size={56} color={colors.accent} />}
          title={t('common.recovery.title')}
          message={t('common.recovery.message')}
          action={
            <Button label={t('common.recovery.restart')} icon={RotateCcw} onPress={onRestart} />
          }
        />
      </ScreenScrollView>
    </Screen>
  );
}
