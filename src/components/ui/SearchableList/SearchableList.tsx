import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../../styles/theme';
import AppList from '../AppList/AppList';
import Button from '../Button/Button';
import EmptyState from '../EmptyState/EmptyState';
import Icon from '../Icon/Icon';
import ScreenScrollView from '../ScreenScrollView/ScreenScrollView';
import SearchField from '../SearchField/SearchField';
import styles from './SearchableList.style';

interface SearchableListProps<Item> extends Pick<
  FlashListProps<Item>,
  'renderItem' | 'keyExtractor' | 'getItemType'
> {
  searchLabel: string;
  emptyTitle: string;
  emptyMessage: string;
  findItems(query: string): readonly Item[];
}

/** A search field above its results. Render it as a direct child of Screen. */
export default function SearchableList<Item>({
  searchLabel,
  emptyTitle,
  emptyMessage,
  findItems,
  ...listProps
}: SearchableListProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { top } = useSafeAreaInsets();
  const inputRef = useRef<TextInput>(null);
  const listRef = useRef<FlashListRef<Item>>(null);
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const items = useMemo(() => findItems(deferredQuery), [findItems, deferredQuery]);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [items]);

  function clearQuery(): void {
    inputRef.current?.clear();
    setQuery('');
  }

  // Android needs the padding too: an edge-to-edge window does not shrink for the keyboard.
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={top} style={styles.container}>
      <View style={styles.searchBar}>
        <SearchField
          ref={inputRef}
          label={searchLabel}
          hasText={query !== ''}
          onChangeText={setQuery}
          onClear={clearQuery}
        />
      </View>
      {items.length > 0 && (
        <AppList
          ref={listRef}
          data={items}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.listContent}
          {...listProps}
        />
      )}
      {items.length === 0 && (
        <ScreenScrollView keyboardShouldPersistTaps="handled">
          <EmptyState
            illustration={<Icon icon={SearchX} size={56} color={colors.accent} />}
            title={emptyTitle}
            message={emptyMessage}
            action={
              <Button label={t('learn.search.showAll')} variant="primary" onPress={clearQuery} />
            }
          />
        </ScreenScrollView>
      )}
    </KeyboardAvoidingView>
  );
}
