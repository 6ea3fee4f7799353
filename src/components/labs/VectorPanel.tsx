import { View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { RichText } from '@/components/math/RichText';
import type { LabSession } from '@/hooks/labs/useLabSession';

import type { VectorVisibility } from './scenes/labScene';
import { VectorTable } from './VectorTable';

const TOGGLES = [
  { key: 'velocity', label: 'Velocity' },
  { key: 'acceleration', label: 'Acceleration' },
  { key: 'force', label: 'Forces' },
  { key: 'components', label: 'Components' },
] as const;

interface VectorPanelProps {
  session: LabSession;
  visibility: VectorVisibility;
  onVisibilityChange: (visibility: VectorVisibility) => void;
}

export function VectorPanel({ session, visibility, onVisibilityChange }: VectorPanelProps) {
  const { x, y } = session.lab.axisNames;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {TOGGLES.map(({ key, label }) => (
          <Chip
            key={key}
            label={label}
            spokenLabel={`Show ${label.toLowerCase()}`}
            trailingIcon={visibility[key] ? 'eye' : 'eye-off-outline'}
            isSelected={visibility[key]}
            onPress={() => onVisibilityChange({ ...visibility, [key]: !visibility[key] })}
            className="grow basis-2/5"
          />
        ))}
      </View>
      <View>
        <VectorTable session={session} />
      </View>
      <RichText variant="caption" color="muted">
        {`$x$ points ${x.toLowerCase()} and $y$ points ${y.toLowerCase()}. Arrows of one kind share a scale.`}
      </RichText>
    </>
  );
}
