import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { createRules } from '../../scoring/defaults';

function renderYaku(yakuId, settings) {
  return renderApp({ route: { name: 'YakuDetail', params: { yakuId } }, settings });
}

it.each([
  ['pinfu', 'No calls'],
  ['tanyao', 'Calls allowed'],
  ['chinitsu', '5 han with calls'],
])('labels %s with "%s"', async (yakuId, expectedLabel) => {
  await renderYaku(yakuId);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('does not allow calls for tanyao when openTanyao is off', async () => {
  await renderYaku('tanyao', { rules: createRules({ openTanyao: false }) });

  expect(screen.getByText('No calls under your rules')).toBeOnTheScreen();
});

it.each(['chiitoitsu', 'kokushi'])('shows the incomplete invalid example of %s', async yakuId => {
  await renderYaku(yakuId);

  expect(screen.getByText(/hand is not complete/)).toBeOnTheScreen();
});

it.each([
  ['chiitoitsu', '七対子'],
  ['tanyao', 'タンヤオ'],
])('shows the Japanese name of %s once', async (yakuId, name) => {
  await renderYaku(yakuId, { language: 'ja' });

  expect(screen.getAllByText(name)).toHaveLength(1);
});

it('scores an example whose tiles the three-player setting excludes', async () => {
  await renderYaku('tanyao', { rules: createRules({ players: 3 }) });

  pressButton('Score this example');

  expect(screen.getByText('40 fu · 1 han')).toBeOnTheScreen();
});
