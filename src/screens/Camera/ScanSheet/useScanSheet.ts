import { useRef, useState } from 'react';

import { useHaptics } from '../../../hooks/useHaptics';
import { countRemainingScans, createBonusRequest } from '../../../protocol/quota';
import { useServices } from '../../../services/ServicesContext';
import { useQuotaStore, useStores } from '../../../store/StoresContext';
import type { ScanFailure } from '../useScan';

export type AdProblem = 'adDismissed' | 'adUnavailable';

interface SheetContent {
  failure: ScanFailure;
  adProblem?: AdProblem;
}

export interface ScanSheetController extends SheetContent {
  isVisible: boolean;
  isAdPlaying: boolean;
  openSheet(content: SheetContent): void;
  /** `nextAction` runs after the dismissal, because iOS presents one modal at a time. */
  closeSheet(nextAction?: () => void): void;
  handleDismissal(): void;
  /** Plays an ad and claims its bonus. The sheet opens again unless the scans arrive. */
  watchAd(): Promise<void>;
}

export function useScanSheet(): ScanSheetController {
  const { adProvider } = useServices();
  const { quotaStore } = useStores();
  const playHaptic = useHaptics();
  const hasScans = useQuotaStore(state => countRemainingScans(state.quota) > 0);
  const [content, setContent] = useState<SheetContent>({ failure: 'quotaExhausted' });
  const [isVisible, setIsVisible] = useState(false);
  const [isAdPlaying, setIsAdPlaying] = useState(false);
  const nextActionRef = useRef<() => void>(undefined);

  // A resent bonus or the midnight reset can add scans while the Quota sheet is open.
  if (isVisible && content.failure === 'quotaExhausted' && hasScans) {
    setIsVisible(false);
  }

  function openSheet(newContent: SheetContent): void {
    setContent(newContent);
    setIsVisible(true);
  }

  function closeSheet(nextAction?: () => void): void {
    nextActionRef.current = nextAction;
    setIsVisible(false);
  }

  function handleDismissal(): void {
    nextActionRef.current?.();
    nextActionRef.current = undefined;
  }

  async function watchAd(): Promise<void> {
    const bonusRequest = createBonusRequest(quotaStore.getState().quota);
    setIsAdPlaying(true);
    const outcome = await adProvider.playRewardedAd().catch(() => 'unavailable' as const);
    setIsAdPlaying(false);
    if (outcome !== 'finished') {
      const adProblem = outcome === 'dismissed' ? 'adDismissed' : 'adUnavailable';
      openSheet({ failure: 'quotaExhausted', adProblem });
      return;
    }

    await quotaStore.getState().claimBonus(bonusRequest);
    if (countRemainingScans(quotaStore.getState().quota) > 0) {
      playHaptic('confirmation');
    } else {
      openSheet({ failure: 'quotaExhausted' });
    }
  }

  return { ...content, isVisible, isAdPlaying, openSheet, closeSheet, handleDismissal, watchAd };
}
