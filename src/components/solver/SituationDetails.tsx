import { useState } from 'react';
import { View } from 'react-native';

import { Diagram } from '@/components/diagrams/Diagram';
import { AssumptionList } from '@/components/formula/AssumptionList';
import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { EquationSet } from '@/domain/solver/equationSet';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

/** Starts collapsed, so that the first fields are on screen. */
export function SituationDetails({ equationSet }: { equationSet: EquationSet }) {
  const { diagramId, summary, assumptions } = equationSet;
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Hide details' : 'Diagram and assumptions';
  const hasThumbnail = useTotalTextScale() <= 1 && !isExpanded;
  return (
    <>
      {isExpanded && (
        <View className="gap-2.5">
          <Diagram diagramId={diagramId} />
          <RichText variant="caption">{summary}</RichText>
          <AssumptionList items={assumptions} />
        </View>
      )}
      <Touchable
        label={toggleLabel}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        className="-mb-3 min-h-touch flex-row items-center gap-3"
      >
        {hasThumbnail && (
          <View aria-hidden className="mb-2 w-28">
            <Diagram isPaused diagramId={diagramId} />
          </View>
        )}
        <Text variant="caption" font="medium" color="link" className="flex-1">
          {toggleLabel}
        </Text>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="link" />
      </Touchable>
    </>
  );
}
