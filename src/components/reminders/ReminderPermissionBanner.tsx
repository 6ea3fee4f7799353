import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useAppStore } from '@/contexts/StoreContext';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';

/** Renders only while a reminder time is set and the system would not deliver it. */
export function ReminderPermissionBanner() {
  const hasReminder = useAppStore((state) => state.settings.reminderTime !== null);
  const { permission, requestPermission, openSystemSettings } = useReminderPermission();
  if (!hasReminder || permission === null || permission === 'granted') return null;

  // iOS lists an app's notification switch only after the app has shown the prompt.
  const action =
    permission === 'undetermined'
      ? { label: 'Allow notifications', onPress: requestPermission }
      : { label: 'Open system settings', onPress: openSystemSettings };

  return (
    <Notice tone="warning" icon="notifications-off" title="Notifications are off">
      <Text variant="caption">
        Fulcrum can’t remind you until you allow them. Everything else still works.
      </Text>
      <Button {...action} variant="link" className="-mb-2.5 max-w-full self-start" />
    </Notice>
  );
}
