import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';

type SelectionCardProps = {
  title: string;
  /** What was selected, as in "Change formula". */
  noun: string;
  onChange: () => void;
  children: ReactNode;
};

export function SelectionCard({ title, noun, onChange, children }: SelectionCardProps) {
  return (
    <Card>
      <View className="-mt-3 mb-0.5 flex-row items-center gap-3">
        <RichText role="heading" font="semibold" className="flex-1 py-1.5">
          {title}
        </RichText>
        <Button variant="link" label="Change" spokenLabel={`Change ${noun}`} onPress={onChange} />
      </View>
      {children}
    </Card>
  );
}
