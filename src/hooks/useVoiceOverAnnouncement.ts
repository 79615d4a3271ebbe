import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { stripTermMarkup } from '../data/termMarkup';

/** Announces each change of `markup` on iOS, which ignores `aria-live`. */
export function useVoiceOverAnnouncement(
  markup: string,
  { isAnnouncedOnMount = false }: { isAnnouncedOnMount?: boolean } = {},
): void {
  const announcedMarkupRef = useRef(isAnnouncedOnMount ? '' : markup);

  useEffect(() => {
    if (Platform.OS === 'ios' && markup !== announcedMarkupRef.current) {
      AccessibilityInfo.announceForAccessibilityWithOptions(stripTermMarkup(markup), {
        queue: true,
      });
    }
    announcedMarkupRef.current = markup;
  }, [markup]);
}
