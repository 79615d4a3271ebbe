import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';

import IconButton from '../../../components/ui/IconButton/IconButton';
import Screen from '../../../components/ui/Screen/Screen';
import ScreenHeader from '../../../components/ui/ScreenHeader/ScreenHeader';
import ScreenScrollView from '../../../components/ui/ScreenScrollView/ScreenScrollView';
import { useScrollIntoView } from '../../../hooks/useScrollIntoView';
import type { HandActions } from '../useHandActions';
import styles from './ResultLayout.style';
import { ScrollIntoViewContext } from './ScrollIntoViewContext';

const STICKY_CHILD_INDEXES = [1];
/** The fraction of the summary's height that lies above its score or heading. */
const TITLE_COLLAPSE_RATIO = 0.3;

interface ResultLayoutProps {
  /** Null for an example. */
  actions: HandActions | null;
  /** Replaces the header's title once `summary` starts to scroll out of view. */
  collapsedTitle: string;
  summary: ReactNode;
  /** Stays visible while `children` scroll. */
  hand: ReactNode;
  children: ReactNode;
  footer: ReactNode;
}

export default function ResultLayout({
  actions,
  collapsedTitle,
  summary,
  hand,
  children,
  footer,
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  const summaryHeightRef = useRef(Infinity);
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const scrollIntoView = useScrollIntoView(scrollViewRef, scrollOffsetRef);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const [isHandPinned, setIsHandPinned] = useState(false);
  const title = t(actions ? 'result.title' : 'result.exampleTitle');

  return (
    <Screen footer={<View style={styles.footer}>{footer}</View>}>
      <ScreenHeader
        title={isCollapsed ? collapsedTitle : title}
        actions={
          actions && (
            <IconButton
              icon={Plus}
              label={t('result.actions.newHand')}
              onPress={actions.startNewHand}
            />
          )
        }
      />
      <ScreenScrollView
        ref={scrollViewRef}
        stickyHeaderIndices={STICKY_CHILD_INDEXES}
        contentContainerStyle={styles.content}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => {
          scrollOffsetRef.current = nativeEvent.contentOffset.y;
          setIsCollapsed(
            scrollOffsetRef.current >= TITLE_COLLAPSE_RATIO * summaryHeightRef.current,
          );
          setIsHandPinned(scrollOffsetRef.current >= summaryHeightRef.current);
        }}
      >
        <View
          onLayout={({ nativeEvent }) => {
            summaryHeightRef.current = nativeEvent.layout.height;
          }}
        >
          {summary}
        </View>
        <View style={[styles.hand, isHandPinned && styles.pinnedHand]}>{hand}</View>
        <View style={styles.body}>
          <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
        </View>
      </ScreenScrollView>
    </Screen>
  );
}
