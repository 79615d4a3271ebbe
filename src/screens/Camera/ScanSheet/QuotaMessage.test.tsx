import { fireEvent, screen } from '@testing-library/react-native';

import { finishDismissal, renderCamera, setAppState } from '../../../../dev/testing/scanSteps';
import { advanceTime, pressButtonAsync } from '../../../../dev/testing/userActions';

const BONUS_COUNTER_TEXT = '5 bonus scans left';

async function startAd(scenario) {
  const renderedScenario = await renderCamera({ quota: 'used', ...scenario });
  await pressButtonAsync('Take photo');
  await pressButtonAsync('Watch ad for +5');
  await finishDismissal();
  return renderedScenario;
}

describe('with no scans left', () => {
  it('says so on entry', async () => {
    await renderCamera({ quota: 'used' });

    expect(screen.getByText('No scans left today')).toBeOnTheScreen();
  });

  it('sends no photo', async () => {
    const tileReader = { readTiles: jest.fn() };
    await renderCamera({ quota: 'used' }, { tileReader });

    await pressButtonAsync('Take photo');

    expect(tileReader.readTiles).not.toHaveBeenCalled();
  });

  it('counts the remaining ads', async () => {
    await renderCamera({ quota: 'lastAd' });

    await pressButtonAsync('Take photo');

    expect(screen.getByText('1 of 3 ads left today')).toBeOnTheScreen();
  });

  it('offers no fourth ad', async () => {
    await renderCamera({ quota: 'noAds' });

    await pressButtonAsync('Take photo');

    expect(screen.getByRole('button', { name: 'Watch ad for +5' })).toBeDisabled();
  });
});

it('plays no ad before the sheet has been dismissed', async () => {
  await renderCamera({ quota: 'used' });
  await pressButtonAsync('Take photo');

  await pressButtonAsync('Watch ad for +5');
  await advanceTime(1000);

  expect(screen.queryByRole('timer')).toBeNull();
});

describe('a finished ad', () => {
  beforeEach(() => startAd({ ad: 'finished' }));

  it('adds 5 scans', () => {
    expect(screen.getByText(BONUS_COUNTER_TEXT)).toBeOnTheScreen();
  });

  it('is confirmed in the viewfinder', () => {
    expect(screen.getByText('Bonus scans added')).toBeOnTheScreen();
  });

  it('hides the zone labels for only 3 seconds', async () => {
    await advanceTime(3000);

    expect(screen.getByText('Drew it? Put it here')).toBeOnTheScreen();
  });

  it('is not confirmed again when Camera reopens', async () => {
    await pressButtonAsync('Close');

    await pressButtonAsync('Scan hand');

    expect(screen.queryByText('Bonus scans added')).toBeNull();
  });
});

describe.each([
  ['dismissed', 'The ad was closed early, so no scans were added.'],
  ['unavailable', 'No ad is available right now. Try again in a moment.'],
])('when the ad is %s', (ad, expectedText) => {
  beforeEach(() => startAd({ ad }));

  it('explains why no scans were added', () => {
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('does not count the ad', () => {
    expect(screen.getByText('3 of 3 ads left today')).toBeOnTheScreen();
  });
});

describe('an undelivered bonus', () => {
  it('replaces the offer of another ad', async () => {
    await startAd({ ad: 'finished', bonus: 'failing' });

    expect(screen.getByRole('button', { name: 'Get my 5 scans' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Watch ad for +5' })).toBeNull();
  });

  it('is resent by its button', async () => {
    const { services } = await startAd({ ad: 'finished', bonus: 'failing' });
    const claimBonus = jest.spyOn(services.quotaClient, 'claimBonus');

    await pressButtonAsync('Get my 5 scans');

    expect(claimBonus).toHaveBeenCalledWith(expect.objectContaining({ adSequenceNumber: 1 }));
  });

  it('is resent by the shutter', async () => {
    const { services } = await startAd({ ad: 'finished', bonus: 'failing' });
    fireEvent(screen.getByText("Today's scans used"), 'requestClose');
    await finishDismissal();
    const claimBonus = jest.spyOn(services.quotaClient, 'claimBonus');

    await pressButtonAsync('Take photo');

    expect(claimBonus).toHaveBeenCalledTimes(1);
  });

  it('closes the sheet when it arrives', async () => {
    const { changeScenario } = await startAd({ ad: 'finished', bonus: 'failing' });

    await changeScenario({ bonus: 'delivered' });
    await finishDismissal();

    expect(screen.queryByText("Today's scans used")).toBeNull();
  });
});

describe('the house ad', () => {
  beforeEach(() => startAd({ ad: 'house' }));

  it('replaces the sheet', () => {
    expect(screen.getByRole('timer', { name: '15 seconds left' })).toBeOnTheScreen();
    expect(screen.queryByText("Today's scans used")).toBeNull();
  });

  it('adds 5 scans after 15 seconds', async () => {
    await advanceTime(15_000);
    await finishDismissal();

    expect(screen.getByText(BONUS_COUNTER_TEXT)).toBeOnTheScreen();
  });

  it('adds no scans when closed after 14 seconds', async () => {
    await advanceTime(14_000);

    await pressButtonAsync('Close the ad without the reward');
    await finishDismissal();

    expect(screen.getByText('3 of 3 ads left today')).toBeOnTheScreen();
  });

  it('pauses its countdown in the background', async () => {
    await advanceTime(5000);

    await setAppState('background');
    await advanceTime(60_000);
    await setAppState('active');

    expect(screen.getByRole('timer', { name: '10 seconds left' })).toBeOnTheScreen();
  });
});
