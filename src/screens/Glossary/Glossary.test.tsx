import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

async function enterQuery(query) {
  await renderApp({ route: { name: 'Glossary' } });
  fireEvent.changeText(screen.getByLabelText('Search terms'), query);
}

it('finds a term by its Japanese reading', async () => {
  await enterQuery('ふりてん');

  expect(await screen.findByRole('heading', { name: 'Furiten' })).toBeOnTheScreen();
});

it('explains a term that a definition links to', async () => {
  await enterQuery('tenpai');

  fireEvent.press(await screen.findByRole('link', { name: 'wait' }));

  expect(await screen.findByRole('heading', { name: 'Wait' })).toBeOnTheScreen();
});

it('shows the empty state when nothing matches', async () => {
  await enterQuery('zzz');

  expect(await screen.findByRole('heading', { name: 'No term found' })).toBeOnTheScreen();
});
