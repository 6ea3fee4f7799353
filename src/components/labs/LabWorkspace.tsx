import { useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { LabParams } from '@/domain/labs/labModel';
import { useLabLayout } from '@/hooks/labs/useLabLayout';
import { useLabSession } from '@/hooks/labs/useLabSession';

import { EnergyPanel } from './EnergyPanel';
import { GraphPanel } from './GraphPanel';
import { LabCanvas } from './LabCanvas';
import { LabHeader } from './LabHeader';
import { ModelPanel } from './ModelPanel';
import { PlaybackControls } from './PlaybackControls';
import { PresetSheet } from './PresetSheet';
import { ResultRow } from './ResultRow';
import { SCENE_REGISTRY } from './scenes/sceneRegistry';
import { SetupPanel } from './SetupPanel';
import { VectorPanel } from './VectorPanel';

const PANELS = [
  { value: 'setup', label: 'Setup' },
  { value: 'vectors', label: 'Vectors' },
  { value: 'graphs', label: 'Graphs' },
  { value: 'energy', label: 'Energy' },
  { value: 'model', label: 'Model' },
] as const;

interface LabWorkspaceProps {
  lab: LabDefinition;
  initialParams?: LabParams;
}

/** Only the selected panel scrolls, so the canvas and the results stay in view beside any slider. */
export function LabWorkspace({ lab, initialParams }: LabWorkspaceProps) {
  const session = useLabSession(lab, initialParams);
  const { canvasHeight, graphHeight, isCompact, areResultsFixed } = useLabLayout();
  const [panel, setPanel] = useState<(typeof PANELS)[number]['value']>('setup');
  const [visibility, setVisibility] = useState(SCENE_REGISTRY[lab.type].defaultVisibility);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  const resultRow = panel === 'setup' && <ResultRow session={session} />;

  return (
    <Screen isScrollable={false}>
      <View className={`px-screen ${isCompact ? 'gap-1.5 pt-1.5' : 'gap-2.5 pt-2'}`}>
        <LabHeader
          session={session}
          isCompact={isCompact}
          onOpenPresets={() => setIsPresetSheetOpen(true)}
        />
        <LabCanvas session={session} visibility={visibility} height={canvasHeight} />
        {!isCompact && <PlaybackControls session={session} />}
      </View>
      <TabStrip label="Lab panels" options={PANELS} value={panel} onChange={setPanel} />
      {areResultsFixed && resultRow}
      {/* The key opens each panel at its top. A sheet's taps also pass through this scroll view. */}
      <ScrollView key={panel} keyboardShouldPersistTaps="handled" className="flex-1">
        {!areResultsFixed && resultRow}
        <View className="gap-block px-screen pb-screen pt-2.5">
          {panel === 'setup' && <SetupPanel session={session} />}
          {panel === 'vectors' && (
            <VectorPanel
              session={session}
              visibility={visibility}
              onVisibilityChange={setVisibility}
            />
          )}
          {panel === 'graphs' && <GraphPanel session={session} graphHeight={graphHeight} />}
          {panel === 'energy' && <EnergyPanel session={session} />}
          {panel === 'model' && <ModelPanel session={session} />}
        </View>
      </ScrollView>
      <PresetSheet
        session={session}
        isOpen={isPresetSheetOpen}
        onClose={() => setIsPresetSheetOpen(false)}
      />
    </Screen>
  );
}
