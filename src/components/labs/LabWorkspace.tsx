import { useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { Screen } from '@/components/ui/Screen';
import { TabStrip } from '@/components/ui/TabStrip';
import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { LabParams } from '@/domain/labs/labModel';
import { useLabLayout } from '@/hooks/labs/useLabLayout';
import { useLabSession } from '@/hooks/labs/useLabSession';

import { useCanvasFonts } from './canvas/useCanvasFonts';
import { EnergyPanel } from './EnergyPanel';
import { GraphPanel } from './GraphPanel';
import { LabCanvas } from './LabCanvas';
import { LabHeader } from './LabHeader';
import { LiveReadoutRow } from './LiveReadoutRow';
import { ModelPanel } from './ModelPanel';
import { PlaybackControls } from './PlaybackControls';
import { PresetSheet } from './PresetSheet';
import { ReadoutCard } from './ReadoutCard';
import { ResultRow } from './ResultRow';
import { SCENE_REGISTRY } from './scenes/sceneRegistry';
import { SetupPanel } from './SetupPanel';
import { VectorPanel } from './VectorPanel';

type PanelId = 'setup' | 'vectors' | 'graphs' | 'energy' | 'model';

const listPanelOptions = (isCompact: boolean) =>
  [
    { value: 'setup', label: 'Setup' },
    { value: 'vectors', label: 'Vectors' },
    { value: 'graphs', label: 'Graphs' },
    { value: 'energy', label: 'Energy' },
    { value: 'model', label: isCompact ? 'Model' : 'Model ignores', spokenLabel: 'Model ignores' },
  ] as const;

interface LabWorkspaceProps {
  lab: LabDefinition;
  initialParams?: LabParams;
}

/** Only the selected panel scrolls, so the canvas and the results stay in view beside any slider. */
export function LabWorkspace({ lab, initialParams }: LabWorkspaceProps) {
  const session = useLabSession(lab, initialParams);
  const { canvasHeight, graphHeight, isHeaderCompact, arePanelsCompact, areResultsFixed } =
    useLabLayout();
  const canvasFonts = useCanvasFonts();
  const scrollRef = useRef<ScrollView>(null);
  const [panel, setPanel] = useState<PanelId>('setup');
  const [visibility, setVisibility] = useState(SCENE_REGISTRY[lab.type].defaultVisibility);
  const [isPresetSheetOpen, setIsPresetSheetOpen] = useState(false);
  // With the card's halves rendered apart, its live readouts can scroll under its results.
  const isCardSplit = arePanelsCompact && panel === 'setup';

  return (
    <Screen isScrollable={false}>
      <View className="px-screen">
        <View className={isHeaderCompact ? 'gap-1.5 pt-1.5' : 'gap-2 pt-2'}>
          <LabHeader
            session={session}
            isCompact={isHeaderCompact}
            onOpenPresets={() => setIsPresetSheetOpen(true)}
          />
          <LabCanvas
            session={session}
            visibility={visibility}
            canvasFonts={canvasFonts}
            height={canvasHeight}
          />
          {!isHeaderCompact && <PlaybackControls session={session} />}
          {!arePanelsCompact && <ReadoutCard session={session} />}
        </View>
        <TabStrip<PanelId>
          label="Lab panels"
          options={listPanelOptions(arePanelsCompact)}
          value={panel}
          onChange={setPanel}
          className={isCardSplit ? 'mb-2' : 'mb-0'}
        />
        {isCardSplit && areResultsFixed && <ResultRow session={session} />}
      </View>
      {/* The key opens each panel at its top. A sheet's taps also pass through this scroll view. */}
      <ScrollView
        key={panel}
        ref={scrollRef}
        // A panel can end exactly at a slider. Only Android can keep its scrollbar visible.
        persistentScrollbar
        onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName="px-screen pb-screen"
      >
        {isCardSplit && !areResultsFixed && <ResultRow session={session} />}
        {isCardSplit && <LiveReadoutRow session={session} />}
        <View className={`gap-block ${panel === 'setup' ? '' : 'pt-2'}`}>
          {panel === 'setup' && <SetupPanel session={session} />}
          {panel === 'vectors' && (
            <VectorPanel
              session={session}
              visibility={visibility}
              onVisibilityChange={setVisibility}
            />
          )}
          {panel === 'graphs' && (
            <GraphPanel session={session} canvasFonts={canvasFonts} graphHeight={graphHeight} />
          )}
          {panel === 'energy' && <EnergyPanel session={session} />}
          {panel === 'model' && <ModelPanel session={session} />}
          {arePanelsCompact && !isCardSplit && <ReadoutCard session={session} />}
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
