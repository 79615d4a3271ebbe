import RotateCw from 'lucide-react-native/icons/rotate-cw';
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

  if (hasReadError) {
    return (
      <View style={styles.footer}>
        <AppText role="alert" variant="bodyStrong" isCentered>
          {t('history.pageFailed')}
        </AppText>
        <Button
          label={t('history.retry')}
          icon={RotateCw}
          variant="secondary"
          isCompact
          onPress={loadNextPage}
        />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      {isFullyLoaded ? (
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('history.swipeHint')}
        </AppText>
      ) : (
        <ActivityIndicator color={colors.textSecondary} aria-label={t('history.loading')} />
      )}
    </View>
  );
}
