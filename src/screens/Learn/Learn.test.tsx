import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

it.each(['Lessons', 'Yaku encyclopedia', 'Score table', 'Glossary'])('opens %s', async title => {
  await renderApp({ route: { name: 'Learn' } });

  pressButton(new RegExp(`^${title}`));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
