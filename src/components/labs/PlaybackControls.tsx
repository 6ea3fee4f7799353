import { View } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { PLAYBACK_RATES } from '@/domain/labs/playback';
import type { LabSession } from '@/hooks/labs/useLabSession';

const RATE_OPTIONS = PLAYBACK_RATES.map((value) => ({
  value,
  label: `×${value}`,
  spokenLabel: `${value} times speed`,
}));

interface PlaybackControlsProps {
  session: LabSession;
  /** Replaces the list of speeds with one button that cycles through them. */
  isCompact?: boolean;
}

export function PlaybackControls({ session, isCompact = false }: PlaybackControlsProps) {
  const { reportStore, controlPlayback, setRate } = session;
  const isPlaying = useStore(reportStore, (report) => report.isPlaying);
  const rate = useStore(reportStore, (report) => report.rate);
  const rateIndex = PLAYBACK_RATES.indexOf(rate);
  return (
    <View
      className={`flex-row items-center ${isCompact ? 'overflow-hidden rounded-full bg-panel' : 'gap-2'}`}
    >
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
      {isCompact ? (
        <Chip
          label={RATE_OPTIONS[rateIndex].label}
          spokenLabel={`Change from ${RATE_OPTIONS[rateIndex].spokenLabel}`}
          onPress={() => setRate(PLAYBACK_RATES[(rateIndex + 1) % PLAYBACK_RATES.length])}
          className="grow"
        />
      ) : (
        <SegmentedControl
          label="Playback speed"
          options={RATE_OPTIONS}
          value={rate}
          onChange={setRate}
          className="grow"
        />
      )}
    </View>
  );
}
