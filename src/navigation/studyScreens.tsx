import { LessonScreen } from '@/screens/learn/LessonScreen';
import { PracticeSessionScreen } from '@/screens/practice/PracticeSessionScreen';

import { StackScreen } from './Stack';

// From iOS 26 a rightward swipe anywhere goes back, so swiping for the previous step would close the lesson.
const LESSON_OPTIONS = { fullScreenGestureEnabled: false };

/** The screens of StudyRoutes. A navigator accepts only elements, not a component that returns them. */
export const studyScreens = (
  <>
    <StackScreen name="Lesson" getComponent={() => LessonScreen} options={LESSON_OPTIONS} />
    <StackScreen name="PracticeSession" getComponent={() => PracticeSessionScreen} />
  </>
);
