import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { PlaybackControls } from './PlaybackControls';

interface LabHeaderProps {
  session: LabSession;
  /** Replaces the title with the playback controls. */
  isCompact: boolean;
  onOpenPresets: () => void;
}

export function LabHeader({ session, isCompact, onOpenPresets }: LabHeaderProps) {
  const navigation = useAppNavigation();
  const presetsButton = (
    <IconButton icon="bookmark-outline" label="Presets" onPress={onOpenPresets} />
  );
  if (!isCompact) return <ScreenHeader title={session.lab.title} trailing={presetsButton} />;

  return (
    <View className="flex-row items-center justify-between gap-2">
      <IconButton icon="chevron-back" label="Go back" onPress={() => navigation.goBack()} />
      <View className="max-w-60 flex-1">
        <PlaybackControls session={session} isCompact />
      </View>
      {presetsButton}
    </View>
  );
}
