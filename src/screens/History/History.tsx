import Info from 'lucide-react-native/icons/info';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../components/ui/AppPressable/AppPressable';
import AppText from '../../components/ui/AppText/AppText';
import ConfirmDialog from '../../components/ui/ConfirmDialog/ConfirmDialog';
import Icon from '../../components/ui/Icon/Icon';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { useHistoryStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import styles from './History.style';
import HistoryList from './HistoryList/HistoryList';
import HistoryPlaceholder from './HistoryPlaceholder/HistoryPlaceholder';
import { useLoadedHistory } from './useLoadedHistory';

export default function History(): ReactElement {
  const { t } = useTranslation();
  const { entries, unreadableCount, isLoading } = useLoadedHistory();
  const clearHistory = useHistoryStore(state => state.clearHistory);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  const clearButton = entries.length + unreadableCount > 0 && (
    <AppPressable style={styles.clearButton} onPress={() => setIsDialogVisible(true)}>
      <AppText variant="bodyStrong" color={colors.sectionLabel}>
        {t('history.clearAll')}
      </AppText>
    </AppPressable>
  );

  return (
    <Screen>
      <ScreenHeader title={t('history.title')} actions={clearButton} />
      {unreadableCount > 0 && (
        <View style={styles.notice}>
          <Icon icon={Info} size={18} color={colors.textSecondary} />
          <AppText variant="caption" color={colors.textSecondary} style={styles.noticeText}>
            {t('history.unreadable', { count: unreadableCount })}
          </AppText>
        </View>
      )}
      {entries.length > 0 ? (
        <HistoryList entries={entries} />
      ) : (
        <ScreenScrollView>
          <HistoryPlaceholder isLoading={isLoading} />
        </ScreenScrollView>
      )}
      <ConfirmDialog
        isVisible={isDialogVisible}
        icon={Trash}
        title={t('history.clearDialog.title')}
        message={t('history.clearDialog.message')}
        confirmLabel={t('history.clearDialog.confirm')}
        onClose={() => setIsDialogVisible(false)}
        onConfirm={() => {
          setIsDialogVisible(false);
          clearHistory();
        }}
      />
    </Screen>
  );
}
