import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TilePalette from '../../../components/mahjong/TilePalette/TilePalette';
import AppText from '../../../components/ui/AppText/AppText';
import Button from '../../../components/ui/Button/Button';
import type { OverlayControlProps } from '../../../components/ui/Overlay/Overlay';
import Sheet from '../../../components/ui/Sheet/Sheet';
import { countDoraSlots, findSupplyProblems } from '../../../editor/draft';
import {
  findEmptyIndicatorSlot,
  isSlotFilled,
  type IndicatorArea,
  type Slot,
} from '../../../editor/slots';
import { clearSlot, putTile } from '../../../editor/tileEdits';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useVoiceOverAnnouncement } from '../../../hooks/useVoiceOverAnnouncement';
import type { Tile } from '../../../scoring/types';
import { colors } from '../../../styles/theme';

interface IndicatorSheetProps extends OverlayControlProps {
  slot: Slot<IndicatorArea>;
  /** Called instead of `onClose` while another indicator is missing. */
  onAdvance(nextSlot: Slot<IndicatorArea>): void;
}

export default function IndicatorSheet({
  slot,
  isVisible,
  onAdvance,
  onClose,
}: IndicatorSheetProps): ReactElement {
  const { t } = useTranslation();
  const { contentWidth } = useScreenLayout();
  const { draft, rules, applyEdit } = useDraftEditing();
  const position = slot.index + 1;
  const slotCount = Math.max(countDoraSlots(draft), position);
  const title = t(`questions.${slot.area}.title`);
  const heading =
    slotCount > 1 ? t('questions.indicatorPosition', { title, position, slotCount }) : title;
  useVoiceOverAnnouncement(heading);

  function isAvailable(tile: Tile): boolean {
    return findSupplyProblems(putTile(draft, slot, tile, rules), rules).length === 0;
  }

  function chooseTile(tile: Tile): void {
    const editedDraft = putTile(draft, slot, tile, rules);
    const nextSlot = findEmptyIndicatorSlot(editedDraft);
    applyEdit(editedDraft);
    if (nextSlot) {
      onAdvance(nextSlot);
    } else {
      onClose();
    }
  }

  function removeTile(): void {
    applyEdit(clearSlot(draft, slot));
    onClose();
  }

  return (
    <Sheet isVisible={isVisible} onClose={onClose}>
      <AppText role="heading" aria-live="polite" variant="title" isCentered>
        {heading}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t(`questions.${slot.area}.message`)}
      </AppText>
      <TilePalette
        width={contentWidth}
        getKeyState={tile => (isAvailable(tile) ? 'available' : 'disabled')}
        onPressTile={chooseTile}
        onRemove={isSlotFilled(draft, slot) ? removeTile : null}
      />
      <Button label={t('common.close')} variant="secondary" onPress={onClose} />
    </Sheet>
  );
}
