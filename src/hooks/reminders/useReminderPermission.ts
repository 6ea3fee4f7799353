import { useServices } from '@/contexts/ServicesContext';
import { useAppStore } from '@/contexts/StoreContext';
import { useToast } from '@/contexts/ToastContext';

export function useReminderPermission() {
  const { reminders } = useServices();
  const { showToast } = useToast();
  const permission = useAppStore((state) => state.reminderPermission);
  const setPermission = useAppStore((state) => state.setReminderPermission);

  const requestPermission = () =>
    reminders
      .requestPermission()
      .then(setPermission)
      .catch(() => showToast({ message: 'Couldn’t turn on notifications', tone: 'error' }));

  const openSystemSettings = () =>
    reminders
      .openSystemSettings()
      .catch(() => showToast({ message: 'Couldn’t open system settings', tone: 'error' }));

  return { permission, requestPermission, openSystemSettings };
}
