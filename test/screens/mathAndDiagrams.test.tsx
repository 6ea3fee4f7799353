import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import Svg from 'react-native-svg';

import { AnimatedMark } from '@/components/diagrams/AnimatedMark';
import { Diagram } from '@/components/diagrams/Diagram';
import { flattenDrawing } from '@/components/diagrams/scene/flattenDrawing';
import { interpolateKeyframes } from '@/components/diagrams/scene/interpolateKeyframes';
import { sampleTracks } from '@/components/diagrams/scene/sampleTracks';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import { type Theme, ThemeContext } from '@/contexts/ThemeContext';
import '@/global.css';
import { PALETTES } from '@/theme/colors';
import { FONT_FAMILIES } from '@/theme/typography';
import { kitScenes } from '@test/fixtures/kitScenes';
import { runWorklet } from '@test/runWorklet';

/** A scene that lasts five seconds. */
const DIAGRAM_ID = 'friction-inclined-planes/tilt';

function applyTheme(children: ReactNode, overrides: Partial<Theme> = {}) {
  const theme: Theme = {
    scheme: 'dark',
    colors: PALETTES.dark,
    textScale: 1,
    isReduceMotionEnabled: false,
    ...overrides,
  };
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

describe('Diagram', () => {
  const getPhase = () => screen.UNSAFE_getAllByType(AnimatedMark)[0].props.clock.get() % 1;
  const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000));

  it('is an image that is named by its description', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />));
    expect(screen.getByRole('img', { name: /A board with a block/ })).toBeOnTheScreen();
  });

  it('loops over the duration of the scene', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />));
    advanceSeconds(6);
    expect(getPhase()).toBeCloseTo(0.2, 1);
  });

  it('holds its phase while paused', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />));
    advanceSeconds(1);
    screen.rerender(applyTheme(<Diagram diagramId={DIAGRAM_ID} isPaused />));
    advanceSeconds(2);
    expect(getPhase()).toBeCloseTo(0.2, 1);
  });

  it('draws the static phase and animates nothing with reduce motion', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />, { isReduceMotionEnabled: true }));
    expect(screen.UNSAFE_queryAllByType(AnimatedMark)).toHaveLength(0);
    expect(screen.UNSAFE_getByProps({ content: 'It slips' })).toBeDefined();
  });

  it('interpolates keyframes in an isolated UI runtime', () => {
    const [{ keyframes }] = sampleTracks(flattenDrawing(kitScenes.growingLine.draw()), 1);
    expect(keyframes && runWorklet(interpolateKeyframes, keyframes, 0.125).d).toBe('M0 0 L12.5 0 ');
  });
});

describe('MathView', () => {
  const setWidth = (width: number) =>
    fireEvent(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width } } });

  it('is named by the spoken form of its TeX', () => {
    render(applyTheme(<MathView tex="E = mc^2" />));
    expect(screen.getByRole('img', { name: 'E equals m c squared' })).toBeOnTheScreen();
  });

  it('grows with large text', () => {
    render(applyTheme(<MathView tex="x" />));
    const normalWidth = screen.UNSAFE_getByType(Svg).props.width;
    screen.rerender(applyTheme(<MathView tex="x" />, { textScale: 1.25 }));
    expect(screen.UNSAFE_getByType(Svg).props.width).toBeCloseTo(1.25 * normalWidth);
  });

  it('breaks and then scrolls in a narrow container', () => {
    render(applyTheme(<MathView tex="1234567890 = 1234567890" />));
    setWidth(60);
    expect(screen.UNSAFE_getByType(ScrollView).findAllByType(Svg)).toHaveLength(2);
  });
});

describe('RichText', () => {
  it('sets a character that Poppins lacks in STIX', () => {
    render(applyTheme(<RichText>A 4 Ω resistor</RichText>));
    expect(screen.getByText('Ω')).toHaveStyle({ fontFamily: FONT_FAMILIES.math });
  });

  it('speaks the math that it draws as SVG', () => {
    render(applyTheme(<RichText>Find $v_x$ first</RichText>));
    expect(screen.getByLabelText('Find v sub x first')).toBeOnTheScreen();
  });
});
