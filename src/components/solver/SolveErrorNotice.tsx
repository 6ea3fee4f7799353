import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Notice } from '@/components/ui/Notice';
import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { SolveError } from '@/domain/solver/solveError';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function SolveErrorNotice({ error }: { error: SolveError }) {
  const { message, detail } = describeSolveError(error);
  useAnnouncement(detail ? `${message.plain}. ${detail.plain}` : message.plain);
  return (
    <View accessible role="alert">
      <Notice tone={error.code === 'insufficientInputs' ? 'warning' : 'error'}>
        <RichText font="semibold">{message.rich}</RichText>
        {detail && <RichText>{detail.rich}</RichText>}
      </Notice>
    </View>
  );
}
