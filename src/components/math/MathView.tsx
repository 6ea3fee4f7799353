import { memo, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { clampNumber } from '@/domain/common/clampNumber';
import { isContinuationLine } from '@/domain/text/breakTex';
import { layoutTex } from '@/domain/text/layoutTex';
import { speakTex } from '@/domain/text/speakTex';
import { measureTex, typesetTex, UNITS_PER_EM } from '@/domain/text/typesetTex';
import type { ColorToken } from '@/theme/colors';

import { MathScrollView } from './MathScrollView';
import { DEFAULT_MATH_FONT_SIZE, GLYPH_PADDING, MIN_MATH_FONT_SIZE } from './mathStyle';
import { MathSvg } from './MathSvg';
import { useScaledFontSize } from './useScaledFontSize';

const ALIGNMENTS = { left: 'flex-start', center: 'center' } as const;
const LINE_GAP_EM = 0.4;
const MAX_INDENT_EM = 1;
const PADDING_EM = (2 * GLYPH_PADDING) / UNITS_PER_EM;

type MathViewProps = {
  tex: string;
  /** The spoken form. Derived from `tex` by default. */
  label?: string;
  fontSize?: number;
  color?: ColorToken;
  align?: keyof typeof ALIGNMENTS;
};

const measureWidthEm = (lines: string[]) => Math.max(0, ...lines.map(measureTex)) + PADDING_EM;

/** Display math. A long line shrinks and breaks to fit, and scrolls only if it cannot. */
export const MathView = memo(function MathView({
  tex,
  label,
  fontSize = DEFAULT_MATH_FONT_SIZE,
  color = 'foreground',
  align = 'center',
}: MathViewProps) {
  const scaledFontSize = useScaledFontSize(fontSize);
  const [availableWidth, setAvailableWidth] = useState(0);
  const containerRef = useRef<View>(null);
  // onLayout fires after the first paint, which would show a long line unbroken for one frame.
  useLayoutEffect(() => {
    containerRef.current?.measure((_x, _y, width) => setAvailableWidth(width));
  }, []);

  const naturalWidthEm = measureWidthEm(layoutTex(tex, Infinity).lines);
  const { lines, scale, isOverflowing } = layoutTex(
    tex,
    // The width is 0 before layout and on a hidden screen.
    (availableWidth || Infinity) / scaledFontSize - PADDING_EM,
    Math.min(1, MIN_MATH_FONT_SIZE / fontSize),
  );

  const fittedFontSize = scaledFontSize * scale;
  // An indent takes only spare width, so it changes no break.
  const indentedLines = align === 'left' ? lines.slice(1).filter(isContinuationLine) : [];
  const spareWidth = availableWidth - measureWidthEm(indentedLines) * fittedFontSize;
  const indent = Math.floor(clampNumber(spareWidth, 0, MAX_INDENT_EM * fittedFontSize));

  const content = (
    <View
      style={{
        alignItems: ALIGNMENTS[isOverflowing ? 'left' : align],
        gap: LINE_GAP_EM * scaledFontSize,
      }}
    >
      {lines.map((line, index) => (
        <View key={index} style={{ marginLeft: indentedLines.includes(line) ? indent : 0 }}>
          <MathSvg math={typesetTex(line)} fontSize={fittedFontSize} color={color} />
        </View>
      ))}
    </View>
  );

  return (
    <View
      ref={containerRef}
      accessible
      role="img"
      aria-label={label ?? speakTex(tex)}
      className="min-w-0 max-w-full shrink"
      onLayout={({ nativeEvent }) => setAvailableWidth(nativeEvent.layout.width)}
    >
      {/* Requests the unbroken width, so that the measured width does not depend on the breaks. */}
      <View style={{ width: Math.ceil(naturalWidthEm * scaledFontSize) }} />
      {isOverflowing ? (
        <MathScrollView
          viewportWidth={availableWidth}
          contentWidth={measureWidthEm(lines) * scaledFontSize * scale}
          color={color}
        >
          {content}
        </MathScrollView>
      ) : (
        content
      )}
    </View>
  );
});
