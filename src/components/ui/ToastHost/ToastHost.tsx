import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import X from 'lucide-react-native/icons/x';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { useToastStore } from '../../../store/StoresContext';
import { colors } from '../../../styles/theme';
import AppText from '../AppText/AppText';
import Button from '../Button/Button';
import FadeIn from '../FadeIn/FadeIn';
import Icon from '../Icon/Icon';
import IconButton from '../IconButton/IconButton';
import styles from './ToastHost.style';

const SUCCESS_DURATION_MS = 2200;
const ACTION_DURATION_MS = 8000;

/** Shows the toast store's message. An error stays until the user closes it. */
export default function ToastHost(): ReactElement | null {
  const { t } = useTranslation();
  const toast = useToastStore(state => state.toast);
  const hideToast = useToastStore(state => state.hideToast);

  useEffect(() => {
    if (toast) {
      AccessibilityInfo.announceForAccessibility(t(toast.messageKey));
    }
  }, [toast, t]);

  useEffect(() => {
    if (toast?.kind !== 'success') {
      return;
    }
    const timer = setTimeout(hideToast, toast.action ? ACTION_DURATION_MS : SUCCESS_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const { kind, messageKey, action } = toast;
  const isError = kind === 'error';

  return (
    <View style={styles.layer}>
      <FadeIn key={messageKey} style={styles.toast}>
        <Icon
          icon={isError ? CircleAlert : CircleCheck}
          color={isError ? colors.invalid : colors.valid}
        />
        <AppText style={styles.message}>{t(messageKey)}</AppText>
        {action && (
          <Button
            label={t(action.labelKey)}
            variant="text"
            isCompact
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          />
        )}
        {isError && <IconButton icon={X} label={t('common.close')} onPress={hideToast} />}
      </FadeIn>
    </View>
  );
}
