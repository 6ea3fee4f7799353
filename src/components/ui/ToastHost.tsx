import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToastState, type Toast } from '@/contexts/ToastContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 8000;

const TONE_ICONS = {
  success: { name: 'checkmark-circle', color: 'teal' },
  error: { name: 'alert-circle', color: 'coral' },
  neutral: { name: 'information-circle', color: 'link' },
} as const;

/** Draws the current toast at the top of its window, where the keyboard cannot cover it. */
export function ToastHost() {
  const hostId = useId();
  const registerHost = useToastState((state) => state.registerHost);
  const toast = useToastState((state) => (state.hostIds.at(-1) === hostId ? state.toast : null));

  useEffect(() => registerHost(hostId), [registerHost, hostId]);

  return toast && <ToastCard toast={toast} />;
}

function ToastCard({ toast }: { toast: Toast }) {
  const { message, tone = 'neutral', action } = toast;
  const hideToast = useToastState((state) => state.hideToast);
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(hideToast, toast.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  const runAction = () => {
    hideToast();
    action?.onPress();
  };

  return (
    <View
      className="absolute left-screen right-screen flex-row items-center gap-2.5 rounded-button border border-outline bg-panel py-1 pl-4 pr-1"
      style={{ top: insets.top + 6 }}
    >
      <Icon {...TONE_ICONS[tone]} />
      <Text role="alert" font="medium" className="flex-1 py-2">
        {message}
      </Text>
      {action && <Button label={action.label} variant="link" onPress={runAction} />}
      <IconButton icon="close" label="Dismiss message" variant="plain" onPress={hideToast} />
    </View>
  );
}
