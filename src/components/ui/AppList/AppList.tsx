import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';

/** Anchoring the first visible item would leave an item inserted above it out of view. */
const CONTENT_POSITION = { disabled: true };
/** FlashList fills its viewport in batches, two items by default, with a layout pass after each. */
const OVERRIDE_PROPS = { initialDrawBatchSize: 12 };

interface AppListProps<Item> extends FlashListProps<Item> {
  ref?: Ref<FlashListRef<Item>>;
}

export default function AppList<Item>(props: AppListProps<Item>): ReactElement {
  return (
    <FlashList
      indicatorStyle="white"
      maintainVisibleContentPosition={CONTENT_POSITION}
      overrideProps={OVERRIDE_PROPS}
      {...props}
    />
  );
}
