import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/ui/IconButton/IconButton';
import { isEmptyDraft } from '../../editor/slots';
import { useDraftStore } from '../../store/StoresContext';

function ClearButton(): ReactElement {
  const { t } = useTranslation();
  const isEmpty = useDraftStore(state => isEmptyDraft(state.draft));
  const startNewHand = useDraftStore(state => state.startNewHand);

  return (
    <IconButton icon={Trash2} label={t('editor.clear')} disabled={isEmpty} onPress={startNewHand} />
  );
}

export default memo(ClearButton);
