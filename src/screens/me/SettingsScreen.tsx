import { View } from 'react-native';

import { ReminderPermissionBanner } from '@/components/reminders/ReminderPermissionBanner';
import { ReminderRow } from '@/components/reminders/ReminderRow';
import { DisplaySettings } from '@/components/settings/DisplaySettings';
import { ExportRows } from '@/components/settings/ExportRows';
import { ImportRow } from '@/components/settings/ImportRow';
import { ResetRow } from '@/components/settings/ResetRow';
import { StageRow } from '@/components/settings/StageRow';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';

export function SettingsScreen() {
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <View>
        <SectionHeader title="Study" />
        <StageRow />
        <ReminderRow />
      </View>
      <ReminderPermissionBanner />
      <View>
        <SectionHeader title="Appearance" />
        <DisplaySettings />
      </View>
      <View>
        <SectionHeader title="Your data" />
        <ExportRows />
        <ImportRow />
        <ResetRow />
      </View>
    </Screen>
  );
}
