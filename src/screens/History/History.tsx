import Trash from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import AppPressable from '../../components/ui/AppPressable/AppPressable';
import AppText from '../../components/ui/AppText/AppText';
import ConfirmDialog from '../../components/ui/ConfirmDialog/ConfirmDialog';
import Screen from '../../components/ui/Screen/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../components/ui/ScreenScrollView/ScreenScrollView';
import { useHistoryStore } from '../../store/StoresContext';
import { colors } from '../../styles/theme';
import styles from './History.style';
import HistoryList from './HistoryList/HistoryList';
import HistoryPlaceholder from './HistoryPlaceholder/HistoryPlaceholder';
import UnreadableNotice from './UnreadableNotice/UnreadableNotice';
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
      {entries.length > 0 ? (
        <HistoryList entries={entries} />
      ) : (
        <ScreenScrollView>
          <UnreadableNotice />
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
