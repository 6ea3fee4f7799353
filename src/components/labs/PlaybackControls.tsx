import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PLAYBACK_RATES } from '@/domain/labs/playback';
import type { LabSession } from '@/hooks/labs/useLabSession';

const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({
  value,
  label: `×${value}`,
  spokenLabel: `${value} times speed`,
}));

export function PlaybackControls({ session }: { session: LabSession }) {
  const { reportStore, controlPlayback, setRate } = session;
  const isPlaying = useStore(reportStore, (report) => report.isPlaying);
  const rate = useStore(reportStore, (report) => report.rate);
  return (
    <View className="flex-row flex-wrap items-center gap-1.5">
      <IconButton
        variant="brand"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        onPress={() => controlPlayback(isPlaying ? 'pause' : 'play')}
      />
      <IconButton icon="refresh" label="Reset" onPress={() => controlPlayback('reset')} />
      <IconButton
        icon="play-skip-forward"
        label="Step forward"
        onPress={() => controlPlayback('step')}
      />
      <SegmentedControl
        label="Playback speed"
        options={RATE_OPTIONS}
        value={rate}
        onChange={setRate}
        className="grow"
      />
    </View>
  );
}
