import { TSpan } from 'react-native-svg';

import type { TextStyle } from './scene/mark';
import { getRunAttributes } from './scene/svgAttributes';

export function TextRuns({ textStyle }: { textStyle: TextStyle }) {
  return textStyle.runs.map((run, index) => (
    <TSpan key={index} {...getRunAttributes(run, textStyle)}>
      {run.text}
    </TSpan>
  ));
}
