import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import TileFan from '../../../components/mahjong/TileFan/TileFan';
import Button from '../../../components/ui/Button/Button';
import EmptyState from '../../../components/ui/EmptyState/EmptyState';
import Icon from '../../../components/ui/Icon/Icon';
import { useDraftStore, useHistoryStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import styles from './HistoryPlaceholder.style';

interface HistoryPlaceholderProps {
  isLoading: boolean;
}

/** Replaces the list while no entry is loaded. */
export default function HistoryPlaceholder({ isLoading }: HistoryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasReadError = useHistoryStore(state => state.hasReadError);
  const loadNextPage = useHistoryStore(state => state.loadNextPage);
  const prepareManualEntry = useDraftStore(state => state.prepareManualEntry);

  function openEditor(): void {
    prepareManualEntry();
    navigation.navigate('Editor');
  }

  if (hasReadError) {
    return (
      <EmptyState
        illustration={<Icon icon={CircleAlert} size={52} color={colors.warning} />}
        title={t('history.readFailed.title')}
        message={t('history.readFailed.message')}
        action={<Button label={t('history.retry')} icon={RotateCw} onPress={loadNextPage} />}
      />
    );
  }
  if (isLoading) {
    return (
      <ActivityIndicator
        color={colors.textSecondary}
        aria-label={t('history.loading')}
        style={styles.spinner}
      />
    );
  }
  return (
    <EmptyState
      illustration={<TileFan notation="3s E 5p" tileWidth={46} />}
      title={t('history.empty.title')}
      message={t('history.empty.message')}
      action={<Button label={t('common.pickTiles')} icon={LayoutGrid} onPress={openEditor} />}
    />
  );
}
