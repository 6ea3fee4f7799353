import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TabStrip } from '@/components/ui/TabStrip';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { LabParams } from '@/domain/labs/labModel';
import { useLabSession } from '@/hooks/labs/useLabSession';
import { useScreenScroll } from '@/hooks/useScreenScroll';

import { EnergyPanel } from './EnergyPanel';
import { GraphPanel } from './GraphPanel';
import { LabCanvas } from './LabCanvas';
import { ModelPanel } from './ModelPanel';
import { PlaybackControls } from './PlaybackControls';
import { PresetSheet } from './PresetSheet';
import { ReadoutCard } from './ReadoutCard';
import { SCENE_REGISTRY } from './scenes/sceneRegistry';
import { SetupPanel } from './SetupPanel';
import { VectorPanel } from './VectorPanel';

const PANELS = [
  { value: 'setup', label: 'Setup' },
  { value: 'vectors', label: 'Vectors' },
  { value: 'graphs', label: 'Graphs' },
  { value: 'energy', label: 'Energy' },
  { value: 'model', label: 'Model ignores' },
] as const;

/** The canvas and its controls are fixed above the scrolling panels, so they stay in view. */
export function LabWorkspace({
  lab,
  initialParams,
}: {
  lab: LabDefinition;
  initialParams?: LabParams;
}) {
  const session = useLabSession(lab, initialParams);
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('setup');
  const [visibility, setVisibility] = useState(SCENE_REGISTRY[lab.type].defaultVisibility);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const { scrollRef, scrollToOffset } = useScreenScroll();
  const tabOffset = useRef(0);

  // On a short screen the selected panel would otherwise open below the viewport.
  useEffect(() => {
    if (panel !== 'setup') scrollToOffset(tabOffset.current);
  }, [panel, scrollToOffset]);

  const header = (
    <>
      <ScreenHeader
        title={lab.title}
        trailing={
          <IconButton
            icon="bookmark-outline"
            label="Presets"
            onPress={() => setIsPresetSheetOpen(true)}
          />
        }
      />
      <LabCanvas session={session} visibility={visibility} />
      <PlaybackControls session={session} />
    </>
  );

  return (
    <Screen header={header} scrollRef={scrollRef}>
      <ReadoutCard session={session} />
      <View
        className="-mt-3"
        onLayout={(event) => {
          tabOffset.current = event.nativeEvent.layout.y;
        }}
      >
        <TabStrip label="Lab panels" options={PANELS} value={panel} onChange={setPanel} />
      </View>
      {panel === 'setup' && <SetupPanel session={session} />}
      {panel === 'vectors' && (
        <VectorPanel session={session} visibility={visibility} onVisibilityChange={setVisibility} />
      )}
      {panel === 'graphs' && <GraphPanel session={session} />}
      {panel === 'energy' && <EnergyPanel session={session} />}
      {panel === 'model' && <ModelPanel session={session} />}
      <PresetSheet
        session={session}
        isOpen={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
      />
    </Screen>
  );
}
