import { useState } from 'react';
import { View } from 'react-native';

import { StageOptions } from '@/components/onboarding/StageOptions';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import type { Stage } from '@/domain/catalog/stages';
import { useRelativeSafeAreaHeight } from '@/hooks/useRelativeSafeAreaHeight';

// A shorter safe area needs a smaller header to show all four stages.
const MIN_HEIGHT_FOR_LARGE_LOGO = 680;
const MIN_HEIGHT_FOR_LOGO = 600;

export function OnboardingScreen() {
  const completeOnboarding = useAppStore((state) => state.completeOnboarding);
  const [stage, setStage] = useState<Stage | null>(null);
  const height = useRelativeSafeAreaHeight();
  const hasLogo = height >= MIN_HEIGHT_FOR_LOGO;

  const submitStage = () => {
    if (stage) completeOnboarding(stage);
  };

  return (
    <Screen footer={<Button label="Start learning" disabled={!stage} onPress={submitStage} />}>
      <View className="grow justify-center gap-2">
        {hasLogo && (
          <View className="py-3">
            <Logo height={height >= MIN_HEIGHT_FOR_LARGE_LOGO ? 124 : 64} />
          </View>
        )}
        <Text role="heading" variant={hasLogo ? 'title' : 'subtitle'} className="text-center">
          Welcome to Fulcrum
        </Text>
        <Text color="muted" className="text-center">
          {'Where are you in physics?\nYou can change this later.'}
        </Text>
      </View>
      <StageOptions value={stage} onChange={setStage} />
    </Screen>
  );
}
