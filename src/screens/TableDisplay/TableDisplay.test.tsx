import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { createScoringInput } from '../../../dev/hands/scoreNotation';
import { createTableDisplayLaunch, PINFU_TSUMO_INPUT } from '../../../dev/testing/resultFixtures';
import { pressButton } from '../../../dev/testing/userActions';

function listFigures() {
  return screen.getAllByText(/^[\d,]{5,}$/).map(element => element.props.children);
}

it('shows the total and one amount per kind of payer', async () => {
  await renderApp(createTableDisplayLaunch(PINFU_TSUMO_INPUT));

  expect(listFigures()).toEqual(['6,200', '2,600', '1,300']);
});

it('shows one figure when the only payment equals the total', async () => {
  await renderApp(createTableDisplayLaunch(createScoringInput('123m 456p 789s 23s 55p +4s')));

  expect(listFigures()).toEqual(['1,000']);
});

it('says what the total includes', async () => {
  const input = createScoringInput('123m 456p 789s 23s 55p +4s', { honba: 1, riichiSticks: 2 });

  await renderApp(createTableDisplayLaunch(input));

  expect(screen.getByText('Includes 1 honba and 2 riichi sticks')).toBeOnTheScreen();
});

it('keeps the screen awake until it closes', async () => {
  const setKeepAwake = jest.fn();
  await renderApp({
    ...createTableDisplayLaunch(PINFU_TSUMO_INPUT),
    services: { keepAwake: { setKeepAwake } },
  });

  pressButton('Close');

  expect(setKeepAwake.mock.calls).toEqual([[true], [false]]);
});
