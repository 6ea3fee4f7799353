import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { LabChallenge } from '@/domain/labs/labDefinition';

interface ChallengeCardProps {
  challenges: readonly LabChallenge[];
  completedIds: readonly string[];
}

export function ChallengeCard({ challenges, completedIds }: ChallengeCardProps) {
  return (
    <Card className="gap-3">
      <View>
        <SectionHeader
          title="Challenges"
          detail={`${completedIds.length} of ${challenges.length} done`}
        />
        <Text variant="caption" color="muted">
          Set it up and let it run. The lab checks the result.
        </Text>
      </View>
      {challenges.map(({ id, prompt, explanation }) => {
        const isCompleted = completedIds.includes(id);
        return (
          <View
            key={id}
            accessible
            aria-label={isCompleted ? `Done: ${prompt} ${explanation}` : `To do: ${prompt}`}
            className="flex-row gap-2.5"
          >
            <Icon
              name={isCompleted ? 'checkmark-circle' : 'flag-outline'}
              size={22}
              color={isCompleted ? 'teal' : 'muted'}
            />
            <View className="flex-1 gap-0.5">
              <Text>{prompt}</Text>
              {isCompleted && (
                <Text variant="caption" color="teal">
                  {explanation}
                </Text>
              )}
            </View>
          </View>
        );
      })}
    </Card>
  );
}
