import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Chip } from '@/components/ui/Chip';
import { Notice } from '@/components/ui/Notice';
import { describeSolveError } from '@/domain/solver/describeSolveError';
import type { SolveError } from '@/domain/solver/solveError';
import type { Variable } from '@/domain/units/variable';
import { useAnnouncement } from '@/hooks/useAnnouncement';

type SolveErrorNoticeProps = { error: SolveError; onEditVariable: (symbol: string) => void };

function listVariablesToEdit(error: SolveError): Variable[] {
  if (error.code === 'insufficientInputs') return error.sufficientVariables;
  return error.code === 'contradiction' ? error.conflictingVariables : [];
}

export function SolveErrorNotice({ error, onEditVariable }: SolveErrorNoticeProps) {
  const { message, detail } = describeSolveError(error);
  const isIncomplete = error.code === 'insufficientInputs';
  const variables = listVariablesToEdit(error);
  useAnnouncement(detail ? `${message.plain}. ${detail.plain}` : message.plain);
  return (
    <View className="gap-2.5">
      <View accessible role="alert">
        <Notice tone={isIncomplete ? 'warning' : 'error'}>
          <RichText font="semibold">{message.rich}</RichText>
          {detail && <RichText>{detail.rich}</RichText>}
        </Notice>
      </View>
      {variables.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {variables.map(({ symbol, name }) => (
            <Chip
              key={symbol}
              label={name}
              spokenLabel={`${isIncomplete ? 'Enter' : 'Edit'} ${name}`}
              trailingIcon={isIncomplete ? 'add' : 'pencil'}
              onPress={() => onEditVariable(symbol)}
            />
          ))}
        </View>
      )}
    </View>
  );
}
