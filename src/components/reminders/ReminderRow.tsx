import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useAppStore } from '@/contexts/StoreContext';
import {
  formatTimeOfDay,
  parseReminderTime,
  serializeReminderTime,
} from '@/domain/reminders/reminderTime';
import { useReminderPermission } from '@/hooks/reminders/useReminderPermission';
import type { TimeOfDay } from '@/services/reminders';

import { TimePicker } from './TimePicker';

const DEFAULT_TIME: TimeOfDay = { hour: 18, minute: 0 };

function describeReminder(time: TimeOfDay | null, isDenied: boolean): string {
  if (!time) return 'Off';
  const timeText = formatTimeOfDay(time);
  return isDenied ? `${timeText} · Needs permission` : `Every day at ${timeText}`;
}

/** Shows the daily reminder's time and opens the sheet that sets or clears it. */
export function ReminderRow() {
  const reminderTime = useAppStore((state) => state.settings.reminderTime);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const { permission, requestPermission } = useReminderPermission();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draftTime, setDraftTime] = useState(DEFAULT_TIME);
  const savedTime = reminderTime === null ? null : parseReminderTime(reminderTime);

  const openSheet = () => {
    setDraftTime(savedTime ?? DEFAULT_TIME);
    setIsSheetOpen(true);
  };
  const closeSheet = () => setIsSheetOpen(false);
  const saveReminder = () => {
    updateSettings({ reminderTime: serializeReminderTime(draftTime) });
    closeSheet();
    void requestPermission();
  };
  const clearReminder = () => {
    updateSettings({ reminderTime: null });
    closeSheet();
  };

  const footer = (
    <>
      <Button label="Set reminder" onPress={saveReminder} />
      {savedTime && (
        <Button label="Turn off reminder" variant="secondary" onPress={clearReminder} />
      )}
    </>
  );

  return (
    <>
      <ListRow
        title="Daily reminder"
        subtitle={describeReminder(savedTime, permission === 'denied')}
        icon="notifications"
        iconColor="yellow"
        onPress={openSheet}
      />
      <Sheet isOpen={isSheetOpen} title="Remind me daily at" onClose={closeSheet} footer={footer}>
        <TimePicker value={draftTime} onChange={setDraftTime} />
      </Sheet>
    </>
  );
}
