import { LabWorkspace } from '@/components/labs/LabWorkspace';
import { useAppStore } from '@/contexts/StoreContext';
import { LAB_REGISTRY } from '@/domain/labs/labRegistry';
import type { ScreenProps } from '@/navigation/routes';

export function LabScreen({ route }: ScreenProps<'Lab'>) {
  const { labType, presetId } = route.params;
  const preset = useAppStore((state) => state.labPresets.find(({ id }) => id === presetId));
  // A topic's link can change the params of this mounted route; the key then starts a new session.
  return (
    <LabWorkspace
      key={`${labType}/${presetId}`}
      lab={LAB_REGISTRY[labType]}
      initialParams={preset?.params}
    />
  );
}
