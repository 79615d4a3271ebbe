import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import { useHistoryStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import styles from './UnreadableNotice.style';

export default function UnreadableNotice(): ReactElement | null {
  const { t } = useTranslation();
  const unreadableCount = useHistoryStore(state => state.history?.unreadableCount ?? 0);

  if (unreadableCount === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon icon={Info} size={18} color={colors.textSecondary} />
      <AppText variant="caption" color={colors.textSecondary} style={styles.message}>
        {t('history.unreadable', { count: unreadableCount })}
      </AppText>
    </View>
  );
}
