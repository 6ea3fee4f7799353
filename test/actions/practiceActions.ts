import { screen } from '@testing-library/react-native';

import { generateCatalogQuestion } from '@/content/generateCatalogQuestion';
import type { PracticeSession } from '@/domain/practice/sessions/practiceSession';
import { speakRichText } from '@/domain/text/speakTex';

import { pressGuardedButton } from './pressGuardedButton';
import { enterText, openTab, pressButton, pressControl } from './userActions';

type RenderedNode = ReturnType<typeof screen.getByRole> | string;

const getText = (node: RenderedNode): string =>
  typeof node === 'string' ? node : node.children.map(getText).join('');

export const readPrompt = () => getText(screen.getAllByRole('heading')[0]);

export async function openDailySet() {
  await openTab('Practice');
  await pressButton(/today’s set$/);
}

export async function submitText(text: string) {
  await enterText('Your answer', text);
  await pressButton('Check answer');
}

export async function submitChoice(name: string | RegExp) {
  await pressControl('radio', name);
  await pressButton('Check answer');
}

async function submitCorrectAnswer(questionId: string, seed: string) {
  const question = generateCatalogQuestion(questionId, seed);
  if (question.type === 'numeric') await submitText(question.answer.toExponential());
  else await submitChoice(speakRichText(question.answer));
}

export async function finishSession({ seed, questionIds }: PracticeSession) {
  for (const questionId of questionIds) {
    await submitCorrectAnswer(questionId, seed);
    await pressGuardedButton(/^(Next question|See summary)$/);
  }
}
