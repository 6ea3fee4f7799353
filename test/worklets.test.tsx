import { Skia } from '@shopify/react-native-skia';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  useFrameCallback,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';

import { AnimatedLayers } from '@/components/diagrams/AnimatedLayers';
import { flattenDrawing } from '@/components/diagrams/scene/flattenDrawing';
import { useCanvasFonts } from '@/components/labs/canvas/useCanvasFonts';
import { EnergyPanel } from '@/components/labs/EnergyPanel';
import { GraphPanel } from '@/components/labs/GraphPanel';
import { LabCanvas } from '@/components/labs/LabCanvas';
import { Slider } from '@/components/labs/Slider';
import { SheetPanel } from '@/components/ui/SheetPanel';
import { LAB_REGISTRY } from '@/domain/labs/labRegistry';
import { EMPTY_RUN_LOG } from '@/domain/labs/runLog';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { usePlayback } from '@/hooks/labs/usePlayback';
import { PALETTES } from '@/theme/colors';

import { kitScenes } from './fixtures/kitScenes';
import { loadWorklet } from './helpers/runWorklet';
import { applyTheme } from './rendering/applyTheme';

// The real functions run; the spies record the worklets that components pass to them.
jest.mock('react-native-reanimated', () => {
  const reanimated = jest.requireActual('react-native-reanimated');
  return {
    __esModule: true,
    ...reanimated,
    useAnimatedProps: jest.fn(reanimated.useAnimatedProps),
    useAnimatedStyle: jest.fn(reanimated.useAnimatedStyle),
    useDerivedValue: jest.fn(reanimated.useDerivedValue),
    useFrameCallback: jest.fn(reanimated.useFrameCallback),
  };
});
jest.mock('react-native-worklets', () => {
  const worklets = jest.requireActual('react-native-worklets');
  return { __esModule: true, ...worklets, scheduleOnUI: jest.fn(worklets.scheduleOnUI) };
});

const ALL_VECTORS = { velocity: true, acceleration: true, force: true, components: true };

type Worklet = (...args: unknown[]) => unknown;

const isolateWorklet = (worklet: Worklet) => loadWorklet(worklet, [Skia, scheduleOnRN, withTiming]);

/** Runs, in an isolated runtime, each worklet that was passed to `spy`. */
function runRecordedWorklets(spy: unknown, ...args: unknown[]): unknown[] {
  return (spy as jest.Mock).mock.calls.map(([worklet]) => isolateWorklet(worklet)(...args));
}

const flushScheduledCalls = () => act(async () => jest.runAllTicks());

beforeEach(() => jest.clearAllMocks());

describe('the isolated runtime', () => {
  it('rejects a captured function without a worklet directive', () => {
    const countLayers = () => {
      'worklet';
      return flattenDrawing(null).length;
    };
    expect(() => loadWorklet(countLayers)).toThrow(/flattenDrawing is not a worklet/);
  });

  it('rejects a default parameter that reads a constant', () => {
    const isForceVisible = (visibility = ALL_VECTORS) => {
      'worklet';
      return visibility.force;
    };
    expect(loadWorklet(isForceVisible)).toThrow(/ALL_VECTORS is not defined/);
  });
});

describe.each(Object.values(LAB_REGISTRY))('$title in an isolated runtime', (lab) => {
  function createSession(): LabSession {
    const { result } = renderHook(() => usePlayback(lab.model, lab.defaultParams));
    const { playback, reportStore } = result.current;
    return {
      lab,
      params: lab.defaultParams,
      runLog: EMPTY_RUN_LOG,
      playback,
      reportStore,
    } as LabSession;
  }

  const loadCanvasFonts = () =>
    renderHook(useCanvasFonts, { wrapper: ({ children }) => applyTheme(children) }).result.current;

  function recordPictures(element: ReactNode) {
    render(applyTheme(element));
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width: 320 } } });
    return runRecordedWorklets(useDerivedValue);
  }

  it('applies a command, advances a frame and reports to React', async () => {
    const { result } = renderHook(() => usePlayback(lab.model, lab.defaultParams));
    jest.mocked(scheduleOnUI).mockClear();
    result.current.sendCommand({ type: 'play' });
    runRecordedWorklets(scheduleOnUI);
    runRecordedWorklets(useFrameCallback, { timeSincePreviousFrame: 200 });
    await flushScheduledCalls();
    expect(result.current.reportStore.getState()).toMatchObject({
      isPlaying: true,
      state: { stepCount: 8 },
    });
  });

  it('records the picture of the canvas', () => {
    const pictures = recordPictures(
      <LabCanvas
        session={createSession()}
        visibility={ALL_VECTORS}
        canvasFonts={loadCanvasFonts()}
        height={200}
      />,
    );
    expect(pictures[0]).toMatchObject({ __typename__: 'Picture' });
  });

  it('records the picture of the graph', () => {
    const pictures = recordPictures(
      <GraphPanel session={createSession()} canvasFonts={loadCanvasFonts()} graphHeight={150} />,
    );
    expect(pictures[0]).toMatchObject({ __typename__: 'Picture' });
  });

  it('scales the energy bars', () => {
    render(applyTheme(<EnergyPanel session={createSession()} />));
    const expectedScales = lab.type === 'projectile' ? [1, 0, 0, 1] : [0, 1, 0, 1];
    expect(runRecordedWorklets(useDerivedValue)).toMatchObject([{ thermal: 0 }]);
    expect(runRecordedWorklets(useAnimatedStyle)).toEqual(
      expectedScales.map((scaleX) => ({ transform: [{ scaleX }] })),
    );
  });
});

describe('a slider in an isolated runtime', () => {
  it('reports the value of a drag, then its end', async () => {
    const onEvent = jest.fn();
    const [speedSlider] = LAB_REGISTRY.projectile.sliders;
    render(
      applyTheme(
        <Slider definition={speedSlider} value={25} onChange={onEvent} onChangeEnd={onEvent} />,
      ),
    );
    fireEvent(screen.getByRole('adjustable'), 'layout', {
      nativeEvent: { layout: { width: 326 } },
    });
    const [{ handlers }] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
    isolateWorklet(handlers.onBegin)({ x: 100 });
    isolateWorklet(handlers.onUpdate)({ x: 130 });
    isolateWorklet(handlers.onEnd)();
    await flushScheduledCalls();
    expect(onEvent.mock.calls).toEqual([[35], []]);
  });
});

describe('a diagram in an isolated runtime', () => {
  it('computes the props of a mark between two keyframes', () => {
    render(
      <AnimatedLayers
        layers={flattenDrawing(kitScenes.growingLine.draw())}
        animation={{ duration: 1, staticPhase: 0.125 }}
        isPaused
        colors={PALETTES.dark}
      />,
    );
    act(() => jest.runOnlyPendingTimers());
    expect(runRecordedWorklets(useAnimatedProps)).toMatchObject([
      { d: 'M0 0 L12.5 0 ', matrix: [1, 0, 0, 1, 0, 0], fillOpacity: 1, strokeOpacity: 1 },
    ]);
  });
});

describe('a sheet in an isolated runtime', () => {
  function renderSheet(onClose: () => void): Record<'onUpdate' | 'onEnd', Worklet> {
    render(
      applyTheme(
        <SheetPanel title="Presets" onClose={onClose}>
          {null}
        </SheetPanel>,
      ),
    );
    return screen.UNSAFE_getByType(GestureDetector).props.gesture.handlers;
  }

  it('follows a downward drag', async () => {
    isolateWorklet(renderSheet(jest.fn()).onUpdate)({ translationY: 40 });
    await flushScheduledCalls();
    expect(runRecordedWorklets(useAnimatedStyle)).toEqual([{ transform: [{ translateY: 40 }] }]);
  });

  it.each([
    [40, 0],
    [200, 1],
  ])('after a drag of %d points calls onClose %d times', async (translationY, expectedCount) => {
    const onClose = jest.fn();
    isolateWorklet(renderSheet(onClose).onEnd)({ translationY });
    await flushScheduledCalls();
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  });
});
