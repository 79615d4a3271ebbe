import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { colors } from '../../../styles/theme';
import AppText from '../AppText/AppText';
import Button from '../Button/Button';
import IconBadge from '../IconBadge/IconBadge';
import Overlay, { type OverlayControlProps } from '../Overlay/Overlay';
import styles from './ConfirmDialog.style';

const START_SCALE = 0.85;

interface ConfirmDialogProps extends OverlayControlProps {
  icon: LucideIcon;
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm(): void;
}

/** Asks before an action that discards the user's data. */
export default function ConfirmDialog({
  icon,
  title,
  message,
  confirmLabel,
  onConfirm,
  ...overlayProps
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  function renderContent(progress: Animated.Value): ReactNode {
    const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [START_SCALE, 1] });
    return (
      <View style={styles.container}>
        <Animated.View style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}>
          <IconBadge icon={icon} tone="invalid" />
          <AppText role="heading" variant="title" isCentered>
            {title}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {message}
          </AppText>
          <View style={styles.buttons}>
            <Button
              label={t('common.cancel')}
              variant="secondary"
              isCompact
              style={styles.button}
              onPress={overlayProps.onClose}
            />
            <Button
              label={confirmLabel}
              variant="destructive"
              haptic="confirmation"
              isCompact
              style={styles.button}
              onPress={onConfirm}
            />
          </View>
        </Animated.View>
      </View>
    );
  }

  return <Overlay {...overlayProps} renderContent={renderContent} />;
}
