import { createHouseAdProvider } from '../../src/components/ads/createHouseAdProvider';
import type { AdProvider } from '../../src/services/Services';
import type { ScenarioStore } from './scenarioStore';

export function createFakeAdProvider(store: ScenarioStore): AdProvider {
  const houseAdProvider = createHouseAdProvider();

  return {
    ...houseAdProvider,
    async playRewardedAd() {
      const { ad } = store.getState().scenario;
      if (ad === 'unavailable') {
        throw new Error('scenario.ad is unavailable');
      }
      return ad === 'house' ? houseAdProvider.playRewardedAd() : ad;
    },
  };
}
