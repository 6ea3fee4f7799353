import { LessonScreen } from '@/screens/learn/LessonScreen';
import { PracticeSessionScreen } from '@/screens/practice/PracticeSessionScreen';

import { StackScreen } from './Stack';

/** The screens of StudyRoutes. A navigator accepts only elements, not a component that returns them. */
export const studyScreens = (
  <>
    <StackScreen name="Lesson" getComponent={() => LessonScreen} />
    <StackScreen name="PracticeSession" getComponent={() => PracticeSessionScreen} />
  </>
);
