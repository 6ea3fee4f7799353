import { ListRow } from '@/components/ui/ListRow';
import { useMistakeCount } from '@/hooks/practice/useMistakeCount';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function ReviewMistakesRow() {
  const navigation = useAppNavigation();
  const mistakeCount = useMistakeCount();
  return (
    <ListRow
      variant="outlined"
      icon="refresh"
      iconColor={mistakeCount > 0 ? 'coral' : 'teal'}
      title="Review mistakes"
      subtitle={
        mistakeCount > 0 ? `${mistakeCount} to retry, with new numbers` : 'Nothing to retry'
      }
      onPress={() => navigation.navigate('PracticeSession', { mode: 'mistakes' })}
    />
  );
}
