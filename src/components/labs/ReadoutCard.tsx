import { View } from 'react-native';

import type { LabSession } from '@/hooks/labs/useLabSession';

import { LiveReadoutRow } from './LiveReadoutRow';
import { ResultRow } from './ResultRow';

export function ReadoutCard({ session }: { session: LabSession }) {
  return (
    <View>
      <ResultRow session={session} />
      <LiveReadoutRow session={session} />
    </View>
  );
}
