import type { ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import type { AdProvider, RewardedAdOutcome } from '../../services/Services';
import HouseBanner from './HouseBanner/HouseBanner';
import HouseRewardedAd from './HouseRewardedAd/HouseRewardedAd';

interface PlaybackState {
  /** Null while no ad is playing. */
  endPlayback: ((outcome: RewardedAdOutcome) => void) | null;
}

/** Shows the app's own promotions, so it needs no vendor SDK and no network. */
export function createHouseAdProvider(): AdProvider {
  const playbackStore = createStore<PlaybackState>(() => ({ endPlayback: null }));

  function RewardedAdHost(): ReactElement | null {
    const endPlayback = useStore(playbackStore, state => state.endPlayback);
    return endPlayback && <HouseRewardedAd onEnd={endPlayback} />;
  }

  async function playRewardedAd(): Promise<RewardedAdOutcome> {
    const outcome = await new Promise<RewardedAdOutcome>(resolve =>
      playbackStore.setState({ endPlayback: resolve }),
    );
    playbackStore.setState({ endPlayback: null });
    return outcome;
  }

  return { Banner: HouseBanner, RewardedAdHost, playRewardedAd };
}
