import { useMemo } from 'react';

import { Text, type TextProps } from '@/components/ui/Text';
import { useTheme } from '@/contexts/ThemeContext';
import { parseRichText } from '@/domain/text/parseRichText';
import { joinDigitGroups, speakRichText } from '@/domain/text/speakTex';
import { TYPE_SCALE } from '@/theme/typography';

import { InlineMath } from './InlineMath';
import { STIX_SIZE_RATIO } from './mathStyle';

/** A leading inline view has no font or line height, and iOS would style the paragraph after it. */
const ZERO_WIDTH_NON_JOINER = '\u200c';

type RichTextProps = Omit<TextProps, 'children'> & { children: string };

/** Bundled prose with inline `$TeX$`. Not for text that a user typed, where `$` is no markup. */
export function RichText({
  children,
  variant = 'body',
  color = 'foreground',
  className = '',
  ...props
}: RichTextProps) {
  const { textScale } = useTheme();
  const runs = useMemo(() => parseRichText(children), [children]);
  const { fontSize } = TYPE_SCALE[variant];
  const hasSvg = runs.some((run) => run.kind === 'tex');
  const hasDigitGroups = joinDigitGroups(children) !== children;

  return (
    <Text
      variant={variant}
      color={color}
      aria-label={hasSvg || hasDigitGroups ? speakRichText(children) : undefined}
      // A Text clips by default, and on iOS that cuts off math which extends beyond its last line.
      className={hasSvg && !props.numberOfLines ? `overflow-visible ${className}` : className}
      {...props}
    >
      {runs[0]?.kind === 'tex' && ZERO_WIDTH_NON_JOINER}
      {runs.map((run, index) => {
        if (run.kind === 'tex') {
          return <InlineMath key={index} tex={run.tex} variant={variant} color={color} />;
        }
        if (run.font === 'body') return run.text;
        return (
          <Text
            key={index}
            variant={variant}
            color={color}
            font={run.font}
            style={{ fontSize: fontSize * textScale * STIX_SIZE_RATIO }}
          >
            {run.text}
          </Text>
        );
      })}
    </Text>
  );
}
