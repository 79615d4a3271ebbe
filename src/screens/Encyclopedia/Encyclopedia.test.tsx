import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function enterQuery(query) {
  await renderApp({ route: { name: 'Encyclopedia' } });
  fireEvent.changeText(screen.getByLabelText('Search yaku'), query);
}

it('starts with the 1 han group', async () => {
  await renderApp({ route: { name: 'Encyclopedia' } });

  expect(await screen.findByRole('heading', { name: '1 han' })).toBeOnTheScreen();
});

it('counts the search results', async () => {
  await enterQuery('りーち');

  expect(await screen.findByRole('heading', { name: '3 results' })).toBeOnTheScreen();
});

it('opens a search result', async () => {
  await enterQuery('seven pairs');

  fireEvent.press(await screen.findByRole('button', { name: /Chiitoitsu/ }));

  expect(await screen.findByRole('heading', { name: 'Chiitoitsu' })).toBeOnTheScreen();
});

it('shows the empty state when nothing matches', async () => {
  await enterQuery('(*');

  expect(await screen.findByRole('heading', { name: 'No yaku found' })).toBeOnTheScreen();
});

it.each(['Clear search', 'Show everything'])('restores the groups after "%s"', async name => {
  await enterQuery('(*');

  fireEvent.press(screen.getByRole('button', { name }));

  expect(await screen.findByRole('heading', { name: '1 han' })).toBeOnTheScreen();
});
