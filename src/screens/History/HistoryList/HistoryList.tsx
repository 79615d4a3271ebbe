import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useMemo, useRef, type ReactElement } from 'react';
import type { Swipeable } from 'react-native-gesture-handler';

import AppList from '../../../components/ui/AppList/AppList';
import FadeIn from '../../../components/ui/FadeIn/FadeIn';
import SectionHeading from '../../../components/ui/SectionHeading/SectionHeading';
import type { HistoryEntry } from '../../../store/history/historyEntry';
import { useHistoryStore } from '../../../store/StoresContext';
import EntryRow from '../EntryRow/EntryRow';
import { createHistoryItems, type HistoryItem } from '../historyItems';
import UnreadableNotice from '../UnreadableNotice/UnreadableNotice';
import { useDateLabels } from '../useDateLabels';
import styles from './HistoryList.style';
import ListFooter from './ListFooter';
import { useEntryActions } from './useEntryActions';

/** In dp. FlashList mounts twice this much off screen, directly after the first frame. */
const DRAW_DISTANCE = 200;
/** The next page loads when this many viewport heights of entries remain. */
const END_REACHED_THRESHOLD = 1.5;

interface HistoryListProps {
  entries: readonly HistoryEntry[];
}

function HistoryList({ entries }: HistoryListProps): ReactElement {
  const dateLabels = useDateLabels();
  const loadNextPage = useHistoryStore(state => state.loadNextPage);
  const { openEntry, deleteEntry } = useEntryActions();
  const openRowRef = useRef<Swipeable>(null);
  const items = useMemo(() => createHistoryItems(entries, dateLabels), [entries, dateLabels]);

  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item }) =>
      item.type === 'day' ? (
        <SectionHeading title={item.title} style={styles.dayHeader} />
      ) : (
        <EntryRow
          entry={item.entry}
          dateLabels={dateLabels}
          openRowRef={openRowRef}
          onOpen={openEntry}
          onDelete={deleteEntry}
        />
      ),
    [dateLabels, openEntry, deleteEntry],
  );

  return (
    <FadeIn style={styles.list}>
      <AppList
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        ListHeaderComponent={UnreadableNotice}
        ListFooterComponent={ListFooter}
        contentContainerStyle={styles.content}
        drawDistance={DRAW_DISTANCE}
        onEndReachedThreshold={END_REACHED_THRESHOLD}
        onEndReached={loadNextPage}
        onScrollBeginDrag={() => openRowRef.current?.close()}
      />
    </FadeIn>
  );
}

export default memo(HistoryList);
