import { useNavigation } from '@react-navigation/native';

import type { AppNavigation } from '@/navigation/routes';

export function useAppNavigation() {
  return useNavigation<AppNavigation>();
}
