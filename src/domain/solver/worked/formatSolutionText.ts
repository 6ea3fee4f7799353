import { flattenRichText } from '../flattenRichText';
import type { WorkedLine, WorkedSolution } from './workedSolution';

export const LEARNING_AID_DISCLAIMER =
  'A learning aid. Check results before relying on them for engineering or safety decisions.';

const formatLine = ({ role, plain }: WorkedLine) =>
  `   ${plain}${role === 'dimensionCheck' ? ' ✓' : ''}`;

/** Formats the worked solution as plain text for the clipboard. */
export function formatSolutionText(solution: WorkedSolution): string {
  const results = solution.results.flatMap(({ equation, unrounded, notes }) => [
    `${equation.plain} (before rounding: ${unrounded.plain})`,
    ...notes.map((note) => note.plain),
  ]);
  const paragraphs = [
    [solution.title, ...results, `${solution.sigFigsLabel}. ${solution.sigFigsReason.plain}`],
    solution.steps.flatMap(({ title, lines }, index) => [
      `${index + 1}. ${title.plain}`,
      ...lines.map(formatLine),
    ]),
    solution.otherQuantities.map(({ variable, equation }) => `${variable.name}: ${equation.plain}`),
    [
      `${solution.assumptionsTitle}: ${solution.assumptions.map(flattenRichText).join(' · ')}`,
      LEARNING_AID_DISCLAIMER,
    ],
  ];
  return paragraphs
    .filter((lines) => lines.length > 0)
    .map((lines) => lines.join('\n'))
    .join('\n\n');
}
