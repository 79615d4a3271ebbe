import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import AppPressable from '../../../components/ui/AppPressable/AppPressable';
import type { Slot } from '../../../editor/slots';
import type { TileWarning } from '../../../editor/tileWarnings';
import { useHaptics } from '../../../hooks/useHaptics';
import { useDraftStore } from '../../../store/StoresContext';
import styles from './HandCard.style';

interface FilledSlotProps {
  slot: Slot;
  name: string;
  warning: TileWarning;
  isSelected: boolean;
  children: ReactNode;
}

/** A tap selects the slot and a long press empties it. */
export default function FilledSlot({
  slot,
  name,
  warning,
  isSelected,
  children,
}: FilledSlotProps): ReactElement {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const pressSlot = useDraftStore(state => state.pressSlot);
  const clearSlot = useDraftStore(state => state.clearSlot);

  return (
    <AppPressable
      aria-label={warning ? t(`editor.hand.${warning}`, { name }) : name}
      aria-selected={isSelected}
      style={styles.slot}
      onPress={() => pressSlot(slot)}
      onLongPress={() => {
        playHaptic('confirmation');
        clearSlot(slot);
      }}
    >
      <View aria-hidden style={isSelected && styles.raised}>
        {children}
      </View>
      {isSelected && <View style={styles.selectionBar} />}
    </AppPressable>
  );
}
