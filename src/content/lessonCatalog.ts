import type { Lesson } from '@/domain/catalog/lesson';

import { createIdLookup } from './createIdLookup';
import { lessons as generatedLessons } from './generated/lessons';

export const lessons: Lesson[] = generatedLessons;

export const findLesson = createIdLookup(lessons);
