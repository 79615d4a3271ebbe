import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/ui/IconButton/IconButton';
import ScreenHeader from '../../components/ui/ScreenHeader/ScreenHeader';
import { hasUnplacedTile } from '../../editor/editorState';
import { useDraftStore } from '../../store/StoresContext';
import ClearButton from './ClearButton';

function EditorHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isScanned = useDraftStore(state => state.draft.source === 'camera');
  const canUndo = useDraftStore(
    state => state.undoStack.length > 0 || hasUnplacedTile(state.cursor),
  );
  const undoEdit = useDraftStore(state => state.undoEdit);

  return (
    <ScreenHeader
      title={t(isScanned ? 'editor.reviewTitle' : 'common.pickTiles')}
      actions={
        <>
          <IconButton
            icon={Undo2}
            label={t('editor.undo')}
            disabled={!canUndo}
            onPress={undoEdit}
          />
          {isScanned ? (
            <IconButton
              icon={Camera}
              label={t('editor.retake')}
              onPress={() => navigation.navigate('Camera')}
            />
          ) : (
            <ClearButton />
          )}
        </>
      }
    />
  );
}

export default memo(EditorHeader);
