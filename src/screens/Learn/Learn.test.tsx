import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';

it.each(['Lessons', 'Yaku encyclopedia', 'Score table', 'Glossary'])('opens %s', async title => {
  await renderApp({ route: { name: 'Learn' } });

  fireEvent.press(screen.getByRole('button', { name: new RegExp(`^${title}`) }));

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});
