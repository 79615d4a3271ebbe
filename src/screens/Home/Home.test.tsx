import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { renderScenario, setAppState } from '../../../dev/testing/scanSteps';
import { advanceTime } from '../../../dev/testing/userActions';

const ONE_MINUTE_BEFORE_MIDNIGHT = new Date(2027, 0, 8, 23, 59);

beforeEach(() => jest.useFakeTimers({ now: ONE_MINUTE_BEFORE_MIDNIGHT }));

it("shows the relay's quota at launch", async () => {
  const quota = { date: '2027-01-08', used: 6, bonusGranted: 0, adsWatched: 0 };

  await renderApp({ services: { quotaClient: { getQuota: async () => quota } } });

  expect(screen.getByText('14 / 20 scans left')).toBeOnTheScreen();
});

it.each([
  [{ used: 6, bonusGranted: 0, adsWatched: 0 }, '14 / 20 scans left'],
  [{ used: 6, bonusGranted: 5, adsWatched: 1 }, '14 / 20 + 5 bonus scans left'],
  [{ used: 22, bonusGranted: 5, adsWatched: 1 }, '3 bonus scans left'],
  [{ used: 29, bonusGranted: 10, adsWatched: 2 }, '1 bonus scan left'],
  [{ used: 35, bonusGranted: 15, adsWatched: 3 }, '0 / 20 scans left'],
])('on foreground, shows the relay quota %j as "%s"', async (quota, expectedText) => {
  const { services } = await renderScenario();
  await setAppState('background');
  jest.spyOn(services.quotaClient, 'getQuota').mockResolvedValue({ date: '2027-01-08', ...quota });

  await setAppState('active');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('resets the counter at midnight without a connection', async () => {
  const { changeScenario } = await renderScenario({ quota: 'used' });
  await changeScenario({ connection: 'offline' });

  await advanceTime(60_000);

  expect(screen.getByText('20 / 20 scans left')).toBeOnTheScreen();
});
