import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import { useHistoryStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import styles from './HistoryList.style';

export default function ListFooter(): ReactElement {
  const { t } = useTranslation();
  const hasReadError = useHistoryStore(state => state.hasReadError);
  const isFullyLoaded = useHistoryStore(state => state.history?.unloadedKeys.length === 0);
  const loadNextPage = useHistoryStore(state => state.loadNextPage);

  return (
    <View style={styles.footer}>
      {hasReadError || isFullyLoaded ? (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t(hasReadError ? 'history.pageFailed' : 'history.swipeHint')}
        </AppText>
      ) : (
        <ActivityIndicator color={colors.textSecondary} aria-label={t('history.loading')} />
      )}
      {hasReadError && (
        <Button label={t('history.retry')} variant="secondary" isCompact onPress={loadNextPage} />
      )}
    </View>
  );
}
