import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { StageOptions } from '@/components/onboarding/StageOptions';
import { Button } from '@/components/ui/Button';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import type { Stage } from '@/domain/catalog/stages';
import { useTotalTextScale } from '@/hooks/useTotalTextScale';

// In points at the default text size. A shorter window needs a smaller header to show all four stages.
const MIN_HEIGHT_FOR_LARGE_LOGO = 760;
const MIN_HEIGHT_FOR_LOGO = 620;

export function OnboardingScreen() {
  const completeOnboarding = useAppStore((state) => state.completeOnboarding);
  const [stage, setStage] = useState<Stage | null>(null);
  const windowHeight = useWindowDimensions().height / useTotalTextScale();
  const hasLogo = windowHeight >= MIN_HEIGHT_FOR_LOGO;

  const submitStage = () => {
    if (stage) completeOnboarding(stage);
  };

  return (
    <Screen footer={<Button label="Start learning" disabled={!stage} onPress={submitStage} />}>
      <View className="grow justify-center gap-2 py-2">
        {hasLogo && <Logo height={windowHeight >= MIN_HEIGHT_FOR_LARGE_LOGO ? 124 : 64} />}
        <Text role="heading" variant={hasLogo ? 'title' : 'subtitle'} className="pt-3 text-center">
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
