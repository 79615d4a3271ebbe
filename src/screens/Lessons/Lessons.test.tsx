import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { LESSON_IDS } from '../../data/lessons';
import { loadStores } from '../../store/loadStores';

async function renderLessons(completedLessonIds) {
  const services = createFakeServices();
  const { lessonProgressStore } = await loadStores(services);
  await lessonProgressStore.setState({ completedLessonIds });
  await renderApp({ route: { name: 'Lessons' }, services });
}

it('marks a lesson that was completed before the launch', async () => {
  await renderLessons(['calls']);

  expect(screen.getByRole('button', { name: /Lesson 3/ })).toHaveTextContent(/Done/);
});

it('suggests the first uncompleted lesson', async () => {
  await renderLessons(['winningShape', 'calls']);

  expect(screen.getByRole('button', { name: /Up next/ })).toHaveTextContent(/Lesson 2/);
});

it('does not count a stored id that is not a lesson', async () => {
  await renderLessons(['dora', 'unknownLesson']);

  expect(screen.getByText('1 of 5 done')).toBeOnTheScreen();
});

it('congratulates the user when every lesson is completed', async () => {
  await renderLessons(LESSON_IDS);

  expect(screen.getByText(/You're ready to score/)).toBeOnTheScreen();
});

it('returns to the list after the last uncompleted lesson', async () => {
  await renderLessons(['winningShape', 'rounds', 'dora', 'scoring']);
  pressButton(/Up next/);
  while (screen.queryByRole('button', { name: 'Next' })) {
    pressButton('Next');
  }
  fireEvent.press(screen.getByRole('radio', { name: 'No' }));

  pressButton('Finish');

  expect(screen.getByText('5 of 5 done')).toBeOnTheScreen();
});
