import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { getLesson } from '../../data/lessons';

function renderLesson() {
  return renderApp({ route: { name: 'Lesson', params: { lessonId: 'winningShape' } } });
}

async function answerQuestion(optionName) {
  const services = await renderLesson();
  getLesson('winningShape').pages.forEach(() => pressButton('Next'));
  fireEvent.press(screen.getByRole('radio', { name: optionName }));
  return services;
}

it('shows the second page after Next', async () => {
  await renderLesson();

  pressButton('Next');

  expect(screen.getByRole('heading', { name: 'Three in a row' })).toBeOnTheScreen();
});

it('goes back one page', async () => {
  await renderLesson();
  pressButton('Next');

  pressButton('Back one page');

  expect(screen.getByRole('img', { name: 'Page 1 of 6' })).toBeOnTheScreen();
});

it('hides the adjacent page from screen readers', async () => {
  await renderLesson();

  expect(screen.queryByRole('heading', { name: 'Three in a row' })).toBeNull();
});

it('advertises the lesson after the open one in the banner', async () => {
  await renderLesson();

  expect(screen.getByRole('button', { name: /Why do the winds matter/ })).toBeOnTheScreen();
});

it('advertises an uncompleted lesson again after it closes', async () => {
  await renderLesson();

  pressButton('Back');

  expect(screen.getByRole('button', { name: /What makes a winning hand/ })).toBeOnTheScreen();
});

it('starts on the first page when the banner opens another lesson', async () => {
  await answerQuestion('5 of bamboo');

  pressButton(/Take the one-minute lesson/);

  expect(screen.getByRole('heading', { name: 'The dealer is East' })).toBeOnTheScreen();
});

it('explains a wrong answer', async () => {
  await answerQuestion('3 of bamboo');

  expect(screen.getByRole('heading', { name: 'Not quite. Try again.' })).toBeOnTheScreen();
  expect(screen.getByText(/3-4-6 skips a number/)).toBeOnTheScreen();
});

it('keeps the main action disabled after a wrong answer', async () => {
  await answerQuestion('3 of bamboo');

  expect(screen.getByRole('button', { name: 'Pick an answer' })).toBeDisabled();
});

it('opens the next lesson after the right answer', async () => {
  await answerQuestion('5 of bamboo');

  pressButton('Next lesson');

  expect(screen.getByRole('heading', { name: 'The dealer is East' })).toBeOnTheScreen();
});

it.each([
  ['5 of bamboo', '1 of 5 done'],
  ['3 of bamboo', '0 of 5 done'],
])('after the answer %s, the next launch shows %s', async (optionName, expectedProgress) => {
  const services = await answerQuestion(optionName);
  screen.unmount();

  await renderApp({ route: { name: 'Learn' }, services });

  expect(screen.getByText(expectedProgress)).toBeOnTheScreen();
});
