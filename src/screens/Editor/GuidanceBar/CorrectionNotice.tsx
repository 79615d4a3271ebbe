import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import TileArrow from '../../../components/mahjong/TileArrow/TileArrow';
import TileChoice from '../../../components/mahjong/TileChoice/TileChoice';
import Button from '../../../components/ui/Button/Button';
import type { Correction } from '../../../editor/corrections';
import { putTile } from '../../../editor/tileEdits';
import { useDraftEditing } from '../../../hooks/useDraftEditing';
import { useScreenLayout } from '../../../hooks/useScreenLayout';
import { useLanguage } from '../../../localization/LanguageContext';
import { getTileName } from '../../../localization/tileNames';
import styles, { NOTICE_TILE_WIDTH } from './GuidanceBar.style';
import Notice from './Notice';

interface CorrectionNoticeProps {
  corrections: readonly Correction[];
}

function renderTiles({ scannedTile, suggestedTile }: Correction): ReactElement {
  return <TileArrow source={scannedTile} target={suggestedTile} tileWidth={NOTICE_TILE_WIDTH} />;
}

export default function CorrectionNotice({ corrections }: CorrectionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { draft, rules, applyEdit } = useDraftEditing();
  const { isCompactHeight } = useScreenLayout();
  // On a short screen the title would push the second row of the hand out of view.
  const title = isCompactHeight ? undefined : t('editor.problems.noWinningShape.title');
  const message = t('editor.correction.message', { count: corrections.length });

  function getLabel({ scannedTile, suggestedTile }: Correction): string {
    return t('editor.correction.label', {
      scanned: getTileName(scannedTile, language),
      suggested: getTileName(suggestedTile, language),
    });
  }

  function applyCorrection({ slot, suggestedTile }: Correction): void {
    applyEdit(putTile(draft, slot, suggestedTile, rules));
  }

  if (corrections.length === 1) {
    const [correction] = corrections;
    const accessory = (
      <>
        {renderTiles(correction)}
        <Button
          label={t('editor.correction.fix')}
          aria-label={getLabel(correction)}
          haptic="confirmation"
          isCompact
          onPress={() => applyCorrection(correction)}
        />
      </>
    );
    return <Notice tone="warning" title={title} message={message} accessory={accessory} />;
  }
  return (
    <Notice tone="warning" title={title} message={message}>
      {corrections.map((correction, index) => (
        <TileChoice
          key={index}
          label={getLabel(correction)}
          haptic="confirmation"
          style={styles.action}
          onPress={() => applyCorrection(correction)}
        >
          {renderTiles(correction)}
        </TileChoice>
      ))}
    </Notice>
  );
}
