import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { createScoringInput, scoreWinningInput } from '../../../dev/hands/scoreNotation';
import { createResultLaunch, PINFU_TSUMO_INPUT } from '../../../dev/testing/resultFixtures';
import { pressButton } from '../../../dev/testing/userActions';
import { createRules } from '../../scoring/defaults';

describe('a win by tsumo', () => {
  beforeEach(() => renderApp(createResultLaunch(PINFU_TSUMO_INPUT)));

  it('excludes riichi sticks from the headline', () => {
    expect(screen.getByRole('heading', { name: '5,200' })).toBeOnTheScreen();
  });

  it('includes riichi sticks in the total', () => {
    expect(screen.getByText('6,200 in all')).toBeOnTheScreen();
  });

  it('shows the exact sticks of a payment', () => {
    expect(screen.getByRole('img', { name: '6 sticks of 100 points' })).toBeOnTheScreen();
  });

  it('offers an easier payment', () => {
    expect(screen.getByText('Short of 100s? Pay 3,000, get 400 back.')).toBeOnTheScreen();
  });

  it('highlights the tiles of a selected line', () => {
    pressButton(/^Dora/);

    expect(screen.getByRole('img', { name: 'Highlighted: 4 of circles' })).toBeOnTheScreen();
  });

  it('removes the highlight on a second tap', () => {
    pressButton(/^Dora/);
    pressButton(/^Dora/);

    expect(screen.getByRole('img', { name: /Winning tile: 8 of bamboo/ })).toBeOnTheScreen();
  });

  it('explains a situational yaku', () => {
    pressButton(/Ready hand/);

    expect(screen.getByText(/say “riichi”/)).toBeOnTheScreen();
  });

  it('links a yaku to its encyclopedia page', () => {
    pressButton(/^Pinfu/);
    pressButton('More about Pinfu');

    expect(screen.getByRole('heading', { name: 'Pinfu' })).toBeOnTheScreen();
  });

  it('omits winds that cannot change the score', () => {
    expect(screen.queryByText(/East round|South seat/)).not.toBeOnTheScreen();
  });

  it('has no furiten note', () => {
    expect(screen.queryByText('furiten')).not.toBeOnTheScreen();
  });

  it('disables Save after saving', async () => {
    pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Saved' })).toBeDisabled();
  });
});

describe('a win by ron with the seat wind and honba', () => {
  beforeEach(() =>
    renderApp(
      createResultLaunch(createScoringInput('123m 999p 22s 67s pon:SSS +8s', { honba: 2 })),
    ),
  );

  it('says that the payment includes honba', () => {
    expect(screen.getByText('Includes 600 for 2 honba.')).toBeOnTheScreen();
  });

  it('says that no dora indicator was entered', () => {
    expect(screen.getByText('Scored without a dora indicator.')).toBeOnTheScreen();
  });

  it('states the winds', () => {
    expect(screen.getByText(/East round · South seat/)).toBeOnTheScreen();
  });

  it('shows the other wait in the furiten note', () => {
    expect(screen.getByRole('img', { name: '5 of bamboo' })).toBeOnTheScreen();
  });
});

describe('a three-player win', () => {
  const input = createScoringInput('123p 456p 789s 23s 99m +4s', {
    dora: 'W',
    northCount: 1,
    rules: { players: 3 },
  });

  beforeEach(() => renderApp(createResultLaunch(input)));

  it('names the rules', () => {
    expect(screen.getByText('3-player rules')).toBeOnTheScreen();
  });

  it('highlights an extracted North that an indicator selects', () => {
    pressButton(/^Dora/);

    expect(screen.getByRole('img', { name: 'Highlighted: North wind' })).toBeOnTheScreen();
  });
});

describe('a hand without a yaku', () => {
  beforeEach(() => renderApp(createResultLaunch(createScoringInput('123m 456p 789s 24s 55p +3s'))));

  it('highlights the tiles of the selected near yaku', () => {
    fireEvent.press(screen.getByRole('radio', { name: /^Menzen tsumo/ }));

    expect(screen.getByRole('img', { name: 'Highlighted: 3 of bamboo' })).toBeOnTheScreen();
  });

  it('links a near yaku to its encyclopedia page', () => {
    pressButton('More about Riichi');

    expect(screen.getByRole('heading', { name: 'Riichi' })).toBeOnTheScreen();
  });
});

describe('a history entry', () => {
  const result = { ...scoreWinningInput(PINFU_TSUMO_INPUT), points: 5300 };
  const route = {
    name: 'Result',
    params: { ...PINFU_TSUMO_INPUT, origin: 'history', source: 'manual', result },
  };

  it('shows the stored result without rescoring', async () => {
    await renderApp({ route });

    expect(screen.getByRole('heading', { name: '5,300' })).toBeOnTheScreen();
  });

  it('opens the questions for a copy of the hand', async () => {
    await renderApp({ route });

    pressButton('Change answers');

    expect(screen.getByRole('button', { name: /^See the score/ })).toBeOnTheScreen();
  });

  it('opens the editor instead when the current rules exclude its tiles', async () => {
    await renderApp({ route, settings: { rules: createRules({ players: 3 }) } });

    pressButton('Change answers');

    expect(screen.getByText('Not in a 3-player game')).toBeOnTheScreen();
  });
});

it('offers no action on an example that changes the draft or the history', async () => {
  await renderApp({
    route: { name: 'Result', params: { ...PINFU_TSUMO_INPUT, origin: 'example' } },
  });

  expect(
    screen.queryAllByRole('button', { name: /Save|Edit hand|New hand|Change answers/ }),
  ).toEqual([]);
});
