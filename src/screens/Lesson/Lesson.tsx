import type { ReactElement } from 'react';

import { getLesson } from '../../data/lessons';
import type { RouteProps } from '../../navigation/routes';
import LessonReader from './LessonReader';

export default function Lesson({ navigation, route }: RouteProps<'Lesson'>): ReactElement {
  const lesson = getLesson(route.params.lessonId);

  // The key resets the page and the answer when `lessonId` changes on the open screen.
  return (
    <LessonReader
      key={lesson.id}
      lesson={lesson}
      onOpenLesson={lessonId => navigation.setParams({ lessonId })}
      onFinish={navigation.goBack}
    />
  );
}
