import { render, screen } from '@testing-library/react-native';
import { Modal, Pressable, TextInput, View, type Role } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import Svg from 'react-native-svg';

import type { StackRoutes } from '@/navigation/routes';
import { openTab, pressButton, pressControl } from '@test/actions/userActions';
import { createTestServices } from '@test/fakes/createTestServices';
import { listAccessibilityProblems } from '@test/rendering/listAccessibilityProblems';
import { launchApp, renderApp } from '@test/rendering/renderApp';

import { createSampleData } from '../../dev/sample-data/createSampleData';

/** A button's name, or another control's role and name. */
type Step = string | RegExp | [Role, string | RegExp];

const PLAN_STEPS: Step[] = [['tab', 'Me'], /^Exam plans/];

// The type requires an entry for every route. Each screen and sheet along the way is audited.
const STEPS_BY_ROUTE: Record<keyof StackRoutes, Step[]> = {
  Atlas: [['radio', 'All stages']],
  Topic: [/^Vectors/],
  Lesson: [/^Start lesson/, 'Next'],
  Solver: [
    ['tab', 'Solver'],
    'Try an example',
    'Solve',
    'Change formula',
    'Close',
    ['radio', 'Convert'],
    ['radio', 'Multi-step'],
  ],
  LabList: [['tab', 'Labs']],
  Lab: [['tab', 'Labs'], 'Projectile lab', ['tab', 'Graphs'], ['tab', 'Energy']],
  Practice: [['tab', 'Practice']],
  PracticeSession: [['tab', 'Practice'], /today’s set$/],
  Me: [['tab', 'Me'], /^Change stage/],
  Progress: [['tab', 'Me'], /^Progress/, ['tab', 'Activity'], ['tab', 'Mistakes']],
  PlanList: PLAN_STEPS,
  PlanForm: [...PLAN_STEPS, 'New plan', /^Test date/, 'Close', /^Topics/],
  PlanDetail: [...PLAN_STEPS, /^Mechanics test/, 'Delete plan'],
  Settings: [['tab', 'Me'], /^Settings/, /^Daily reminder/],
  About: [['tab', 'Me'], /^About/],
};

describe('screen reader', () => {
  const sampleData = createSampleData(createTestServices().clock.now());

  it('has a role and label for everything in Onboarding', async () => {
    await launchApp();
    expect(listAccessibilityProblems()).toEqual([]);
  });

  it.each(Object.entries(STEPS_BY_ROUTE))(
    'has a role and label for everything in %s',
    async (_, steps) => {
      await renderApp({ data: sampleData });
      for (const step of steps) {
        await (Array.isArray(step) ? pressControl(...step) : pressButton(step));
        expect({ step, problems: listAccessibilityProblems() }).toEqual({ step, problems: [] });
      }
    },
  );
});

describe('the audit', () => {
  it.each([
    { expectedProblem: 'A control has no label', element: <Pressable role="button" /> },
    { expectedProblem: 'Control "Save" has no role', element: <Pressable aria-label="Save" /> },
    { expectedProblem: 'A text field has no label', element: <TextInput /> },
    { expectedProblem: 'A string is outside <Text>', element: <View>Save</View> },
    { expectedProblem: 'An image has no summary', element: <View role="img" /> },
    { expectedProblem: 'A drawing has no summary', element: <Svg /> },
  ])('reports: $expectedProblem', ({ element, expectedProblem }) => {
    render(element);
    expect(listAccessibilityProblems()).toEqual([expectedProblem]);
  });
});

describe.each([
  { reduceMotion: false, screenAnimation: 'default', sheetAnimation: 'fade' },
  { reduceMotion: true, screenAnimation: 'none', sheetAnimation: 'none' },
])('with reduce motion $reduceMotion', ({ reduceMotion, screenAnimation, sheetAnimation }) => {
  beforeEach(() => renderApp({ data: { settings: { reduceMotion } } }));

  it(`gives screens the animation "${screenAnimation}"`, () => {
    expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe(screenAnimation);
  });

  it(`gives sheets the animation "${sheetAnimation}"`, async () => {
    await openTab('Me');
    await pressButton(/^Change stage/);
    expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe(sheetAnimation);
  });
});
