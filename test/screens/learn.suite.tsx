import { screen } from '@testing-library/react-native';

import { AnimatedLayers } from '@/components/diagrams/AnimatedLayers';
import { enterText, pressButton, pressControl, pressFirstButton } from '@test/actions/userActions';
import { createTestServices } from '@test/fakes/createTestServices';
import { launchApp, renderApp, restartApp } from '@test/rendering/renderApp';

const FRICTION_TITLE = 'Friction and inclined planes';

const searchAtlas = (query: string) => enterText('Search topics and formulas', query);

async function finishOnboarding() {
  await pressControl('radio', /^High school/);
  await pressButton('Start learning');
}

async function openFrictionTopic() {
  await pressButton(new RegExp(`^${FRICTION_TITLE}`));
}

async function openFrictionLesson() {
  await openFrictionTopic();
  await pressButton('Start lesson');
}

async function finishLesson() {
  while (screen.queryByRole('button', { name: 'Next' })) await pressButton('Next');
  await pressButton('Finish');
}

describe('onboarding', () => {
  it('acceptance check 1: choosing High school on a fresh install leads to its topics, with no progress', async () => {
    await launchApp();
    expect(screen.getByText('Welcome to Fulcrum')).toBeOnTheScreen();

    await finishOnboarding();

    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
    expect(screen.getByText('Projectile motion')).toBeOnTheScreen();
    expect(screen.queryByText('Middle school')).toBeNull();
    expect(screen.queryByLabelText(/lesson done$/)).toBeNull();
  });

  it('does not show again after a restart', async () => {
    const { services } = await launchApp();
    await finishOnboarding();
    await restartApp(services);
    expect(screen.getByRole('tab', { name: 'Learn' })).toBeSelected();
  });

  it('reports a failed write and carries on', async () => {
    const services = createTestServices();
    services.storage.failures.write = true;
    await launchApp(services);
    await finishOnboarding();
    expect(screen.getByText("Couldn't save")).toBeOnTheScreen();
    expect(screen.getByText('Projectile motion')).toBeOnTheScreen();
  });
});

describe('atlas', () => {
  it('lists the topics of other stages on request', async () => {
    await renderApp();
    await pressControl('radio', 'All stages');
    expect(screen.getByText('Speed, distance and time')).toBeOnTheScreen();
  });

  it('opens a topic with the formula that matched the search first', async () => {
    await renderApp();
    await searchAtlas('skid distance');
    await openFrictionTopic();
    expect(screen.getAllByRole('button', { name: /^Solve with/ })[0]).toHaveAccessibleName(/skid/i);
  });

  it('says when no topic matches', async () => {
    await renderApp();
    await searchAtlas('giraffe');
    expect(screen.getByText('No topics match')).toBeOnTheScreen();
  });

  it('offers the other stages when only they match', async () => {
    await renderApp();
    await searchAtlas('e=mc2');
    expect(screen.getAllByLabelText(/lesson not done$/)).toHaveLength(1);
    await pressButton(/in other stages$/);
    expect(screen.getByText('Relativistic dynamics')).toBeOnTheScreen();
  });

  it('lists the best match first even if it belongs to another stage', async () => {
    await renderApp();
    await searchAtlas('density');
    expect(screen.getAllByLabelText(/lesson not done$/)[0]).toHaveAccessibleName(
      /^Density, Middle/,
    );
  });

  it('moves Up next to the following lesson once a lesson is finished', async () => {
    await renderApp();
    await pressButton('Start lesson: Vectors');
    await finishLesson();
    await pressButton('Go back');
    expect(screen.getByLabelText('Start lesson: Constant acceleration')).toBeOnTheScreen();
  });
});

describe('topic', () => {
  it('explains the Verified badge', async () => {
    await renderApp();
    await openFrictionTopic();
    await pressFirstButton('Verified');
    expect(screen.getByText(/passes three automated checks/)).toBeOnTheScreen();
  });

  it('hides the details of its formulas on request', async () => {
    await renderApp();
    await openFrictionTopic();
    await pressButton('Hide details');
    expect(screen.queryByText('Model ignores')).toBeNull();
  });

  it.each([
    [/^Solve with this formula/, 'Solver'],
    ['Open lab', 'Labs'],
  ])('leads from %s to the %s tab', async (buttonName, expectedTab) => {
    await renderApp();
    await openFrictionTopic();
    await pressFirstButton(buttonName);
    expect(screen.getByRole('tab', { name: expectedTab })).toBeSelected();
  });
});

describe('lesson', () => {
  it('steps forward and back', async () => {
    await renderApp();
    await openFrictionLesson();
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Back');
    expect(screen.getByLabelText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it('returns to the topic, which suggests practice', async () => {
    await renderApp();
    await openFrictionLesson();
    await finishLesson();
    expect(screen.getByText('Practice to make it stick.')).toBeOnTheScreen();
  });

  it('stays done after a restart', async () => {
    const { services } = await renderApp();
    await openFrictionLesson();
    await finishLesson();
    await restartApp(services);
    expect(screen.getByLabelText(new RegExp(`^${FRICTION_TITLE}.*lesson done$`))).toBeOnTheScreen();
  });

  it('is not done when closed early', async () => {
    await renderApp();
    await pressButton('Start lesson: Vectors');
    await pressButton('Close lesson');
    expect(screen.getByLabelText(/^Vectors.*lesson not done$/)).toBeOnTheScreen();
  });

  it('continues at the step where it was closed', async () => {
    await renderApp();
    await pressButton('Start lesson: Vectors');
    await pressButton('Next');
    await pressButton('Close lesson');
    await pressButton('Continue: Vectors');
    expect(screen.getByLabelText(/^Step 2 of/)).toBeOnTheScreen();
  });

  it('pauses its diagram on request', async () => {
    await renderApp();
    await openFrictionLesson();
    await pressButton('Pause animation');
    expect(screen.UNSAFE_getByType(AnimatedLayers).props.isPaused).toBe(true);
  });

  it('animates an animated diagram by default', async () => {
    await renderApp();
    await openFrictionLesson();
    expect(screen.getByTestId('diagram-animated')).toBeOnTheScreen();
  });

  it('acceptance check 12: shows a static frame of an animated diagram under reduce motion', async () => {
    await renderApp({ data: { settings: { reduceMotion: true } } });
    await openFrictionLesson();
    expect(screen.getByTestId('diagram-static')).toBeOnTheScreen();
  });
});
