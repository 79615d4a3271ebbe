import { useDeferredValue, type ReactElement } from 'react';

import type { RouteProps } from '../../navigation/routes';
import { useDraftStore } from '../../store/StoresContext';
import EditorView from './EditorView';

/** Pick tiles, and Tile Review when the draft comes from a scan. */
export default function Editor({ navigation }: RouteProps<'Editor'>): ReactElement {
  const draft = useDraftStore(state => state.draft);
  const deferredDraft = useDeferredValue(draft);
  // Below Questions, this screen renders after the answer is painted. A change of tiles is never
  // deferred, because the guidance holds indexes into the store's current draft.
  const isDeferrable =
    !navigation.isFocused() &&
    deferredDraft.concealed === draft.concealed &&
    deferredDraft.melds === draft.melds;

  return <EditorView draft={isDeferrable ? deferredDraft : draft} />;
}
