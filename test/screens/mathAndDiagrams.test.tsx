import { act, fireEvent, fireEventAsync, render, screen } from '@testing-library/react-native';
import { Dimensions, Platform, ScrollView, View } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import { AnimatedMark } from '@/components/diagrams/AnimatedMark';
import { Diagram } from '@/components/diagrams/Diagram';
import { InlineMath } from '@/components/math/InlineMath';
import { MathView } from '@/components/math/MathView';
import { RichText } from '@/components/math/RichText';
import '@/global.css';
import { FONT_FAMILIES } from '@/theme/typography';
import { applyTheme } from '@test/rendering/applyTheme';

/** A scene that lasts five seconds. */
const DIAGRAM_ID = 'friction-inclined-planes/tilt';

const setFontScale = (fontScale: number) =>
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });

beforeEach(() => setFontScale(1));

describe('Diagram', () => {
  const getPhase = () => screen.UNSAFE_getAllByType(AnimatedMark)[0].props.clock.get() % 1;
  const advanceSeconds = (seconds: number) => act(() => jest.advanceTimersByTime(seconds * 1000));

  function renderAnimatedDiagram() {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />));
    act(() => jest.runOnlyPendingTimers());
  }

  it('is an image that is named by its description', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />));
    expect(screen.getByRole('img', { name: /A board with a block/ })).toBeOnTheScreen();
  });

  it('loops over the duration of the scene', () => {
    renderAnimatedDiagram();
    const startPhase = getPhase();
    advanceSeconds(6);
    expect(getPhase() - startPhase).toBeCloseTo(0.2, 1);
  });

  it('holds its phase while paused', () => {
    renderAnimatedDiagram();
    advanceSeconds(1);
    const pausedPhase = getPhase();
    screen.rerender(applyTheme(<Diagram diagramId={DIAGRAM_ID} isPaused />));
    advanceSeconds(2);
    expect(getPhase()).toBeCloseTo(pausedPhase);
  });

  it('draws the static phase and animates nothing with reduce motion', () => {
    render(applyTheme(<Diagram diagramId={DIAGRAM_ID} />, { isReduceMotionEnabled: true }));
    expect(screen.UNSAFE_queryAllByType(AnimatedMark)).toHaveLength(0);
    expect(screen.UNSAFE_getByProps({ content: 'It slips' })).toBeDefined();
  });

  it('gives no element an opacity, which would need an offscreen layer', () => {
    renderAnimatedDiagram();
    const translucentElements = screen.root.findAll(({ props }) => props.opacity !== undefined);
    expect(translucentElements).toHaveLength(0);
  });
});

describe('MathView', () => {
  const setWidth = (width: number) =>
    fireEventAsync(screen.getByRole('img'), 'layout', { nativeEvent: { layout: { width } } });

  it('is named by the spoken form of its TeX', () => {
    render(applyTheme(<MathView tex="E = mc^2" />));
    expect(screen.getByRole('img', { name: 'E equals m c squared' })).toBeOnTheScreen();
  });

  it('grows with large text', () => {
    render(applyTheme(<MathView tex="1234" fontSize={40} />));
    const normalWidth = screen.UNSAFE_getByType(Svg).props.width;
    screen.rerender(applyTheme(<MathView tex="1234" fontSize={40} />, { textScale: 1.25 }));
    expect([normalWidth, screen.UNSAFE_getByType(Svg).props.width]).toEqual([84, 105]);
  });

  it('has a size in whole points and keeps the scale of its glyphs', () => {
    render(applyTheme(<MathView tex="x" fontSize={17} />));
    const { width, height, viewBox } = screen.UNSAFE_getByType(Svg).props;
    const [, , viewWidth, viewHeight] = viewBox.split(' ').map(Number);
    expect([width, height]).toEqual([12, 10]);
    expect([width / viewWidth, height / viewHeight]).toEqual([
      expect.closeTo(0.017, 9),
      expect.closeTo(0.017, 9),
    ]);
  });

  it('breaks and then scrolls in a narrow container', async () => {
    render(applyTheme(<MathView tex="1234567890 = 1234567890" />));
    await setWidth(60);
    expect(screen.UNSAFE_getByType(ScrollView).findAllByType(Svg)).toHaveLength(2);
  });

  it('has no scrollbar while a line fits at 12 points', async () => {
    render(applyTheme(<MathView tex="12345678901234567890" fontSize={20} />));
    await setWidth(124);
    expect(screen.queryByTestId('math-scrollbar-thumb')).toBeNull();
  });

  // The line is 202 points wide, so the thumb covers half of the 73-point track.
  it.each([
    [-20, 0],
    [50.5, 18.25],
    [150, 36.5],
  ])('at scroll offset %d puts the scrollbar thumb at %d', async (x, expectedOffset) => {
    render(applyTheme(<MathView tex="12345678901234567890" fontSize={25} />));
    await setWidth(101);
    fireEvent.scroll(screen.UNSAFE_getByType(ScrollView), {
      nativeEvent: { contentOffset: { x, y: 0 } },
    });
    act(() => jest.advanceTimersByTime(50));
    expect(getAnimatedStyle(screen.getByTestId('math-scrollbar-thumb'))).toMatchObject({
      width: expect.closeTo(36.5),
      transform: [{ translateX: expect.closeTo(expectedOffset) }],
    });
  });
});

describe('RichText', () => {
  it('sets a character that Poppins lacks in STIX', () => {
    render(applyTheme(<RichText>A 4 Ω resistor</RichText>));
    expect(screen.getByText('Ω')).toHaveStyle({ fontFamily: FONT_FAMILIES.math });
  });

  it('starts with a character, which carries the paragraph style, before leading SVG', () => {
    render(applyTheme(<RichText>$v_x$ is constant</RichText>));
    expect(screen.getByText('\u200c is constant')).toBeOnTheScreen();
  });

  it('leaves a small font scale out of an inline view on Android, which applies it natively', () => {
    setFontScale(0.5);
    render(applyTheme(<InlineMath tex="12" variant="body" color="foreground" />));
    const { width } = screen.UNSAFE_getAllByType(View)[0].props.style;
    expect(width).toBeCloseTo(Platform.OS === 'android' ? 16.8 : 8.4);
  });

  it('speaks the math that it draws as SVG', () => {
    render(applyTheme(<RichText>Find $v_x$ first</RichText>));
    expect(screen.getByLabelText('Find v sub x first')).toBeOnTheScreen();
  });
});
