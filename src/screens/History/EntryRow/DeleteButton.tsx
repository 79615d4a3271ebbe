import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import AppText from '../../../components/ui/AppText/AppText';
import Icon from '../../../components/ui/Icon/Icon';
import styles, { DELETE_ACTION_WIDTH } from './EntryRow.style';

interface DeleteButtonProps {
  /** Runs from 0 (row closed) to 1 (row open). */
  progress: Animated.AnimatedInterpolation<number>;
  onPress(): void;
}

export default function DeleteButton({ progress, onPress }: DeleteButtonProps): ReactElement {
  const { t } = useTranslation();
  // The button moves with the card, or it would show through the translucent fill.
  const translateX = progress.interpolate({
    inputRange: [0, 1],
    outputRange: [DELETE_ACTION_WIDTH, 0],
  });

  return (
    <Animated.View
      style={[styles.deleteReveal, { opacity: progress, transform: [{ translateX }] }]}
    >
      <AppPressable haptic="confirmation" style={styles.deleteButton} onPress={onPress}>
        <Icon icon={Trash} />
        <AppText variant="bodyStrong">{t('history.delete')}</AppText>
      </AppPressable>
    </Animated.View>
  );
}
