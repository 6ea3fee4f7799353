import { useState } from 'react';
import { View } from 'react-native';

import { StageOptions } from '@/components/onboarding/StageOptions';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import type { Stage } from '@/domain/catalog/stages';

export function OnboardingScreen() {
  const completeOnboarding = useAppStore((state) => state.completeOnboarding);
  const [stage, setStage] = useState<Stage | null>(null);

  const submitStage = () => {
    if (stage) completeOnboarding(stage);
  };

  return (
    <Screen footer={<Button label="Start learning" disabled={!stage} onPress={submitStage} />}>
      <View className="grow justify-center gap-2 py-2">
        <Logo height={124} />
        <Text role="heading" variant="title" className="pt-3 text-center">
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
