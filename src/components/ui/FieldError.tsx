import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row items-center gap-1.5">
      <Icon name="alert-circle" size={16} color="coral" />
      <Text role="alert" variant="caption" color="coral" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
