import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Text } from '@/components/ui/Text';
import { createSolverRequest } from '@/domain/labs/createSolverRequest';
import type { LabSliderDefinition } from '@/domain/labs/labDefinition';
import type { LabSession } from '@/hooks/labs/useLabSession';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';

import { ChallengeCard } from './ChallengeCard';
import { SliderRow } from './SliderRow';
import { SliderValueSheet } from './SliderValueSheet';

export function SetupPanel({ session }: { session: LabSession }) {
  const { lab, params, runLog, applyParams } = session;
  const navigation = useAppNavigation();
  const [editedSlider, setEditedSlider] = useState<LabSliderDefinition | null>(null);
  const notice = lab.getNotice(params);
  useAnnouncement(notice?.text);

  const openSolver = () =>
    navigation.navigate('SolverTab', {
      screen: 'Solver',
      params: createSolverRequest(lab, params),
      pop: true,
    });

  return (
    <>
      <View>
        {lab.sliders.map((slider) => (
          <SliderRow
            key={slider.key}
            session={session}
            slider={slider}
            onEdit={() => setEditedSlider(slider)}
          />
        ))}
      </View>
      {lab.choices.map(({ key, label, options }) => (
        <SegmentedControl
          key={key}
          label={label}
          options={options}
          value={params[key]}
          onChange={(value) => applyParams({ [key]: value })}
        />
      ))}
      {notice && (
        <Notice tone={notice.tone}>
          <Text>{notice.text}</Text>
        </Notice>
      )}
      <Text variant="caption" color="muted">
        {lab.fixedValues}
      </Text>
      <ChallengeCard challenges={lab.challenges} completedIds={runLog.completedChallengeIds} />
      <Button
        label="Solve this setup"
        icon="calculator-outline"
        variant="secondary"
        onPress={openSolver}
      />
      {editedSlider && (
        <SliderValueSheet
          slider={editedSlider}
          value={params[editedSlider.key]}
          onSubmit={(value) => applyParams({ [editedSlider.key]: value })}
          onClose={() => setEditedSlider(null)}
        />
      )}
    </>
  );
}
