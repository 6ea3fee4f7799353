import { Button } from '@/components/ui/Button';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SolverMode } from '@/hooks/solver/useSolver';

import { ConstantsButton } from './ConstantsButton';

const MODES = [
  { value: 'formula', label: 'Formula' },
  { value: 'multiStep', label: 'Multi-step' },
  { value: 'convert', label: 'Convert' },
] as const;

type SolverHeaderProps = {
  mode: SolverMode;
  onModeChange: (mode: SolverMode) => void;
  onLoadExample?: () => void;
};

export function SolverHeader({ mode, onModeChange, onLoadExample }: SolverHeaderProps) {
  const exampleButton = onLoadExample && (
    <Button variant="link" icon="bulb-outline" label="Try an example" onPress={onLoadExample} />
  );
  return (
    <>
      <ScreenTitle
        title="Solver"
        trailing={mode === 'convert' ? <ConstantsButton /> : exampleButton}
      />
      <SegmentedControl label="Solver mode" options={MODES} value={mode} onChange={onModeChange} />
    </>
  );
}
