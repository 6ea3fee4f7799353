import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useAppStore } from '@/contexts/StoreContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { ThemePreference } from '@/domain/records/settings';

const THEME_OPTIONS: { value: ThemePreference; label: string; spokenLabel: string }[] = [
  { value: 'system', label: 'System', spokenLabel: 'System theme' },
  { value: 'light', label: 'Light', spokenLabel: 'Light theme' },
  { value: 'dark', label: 'Dark', spokenLabel: 'Dark theme' },
];

export function DisplaySettings() {
  const settings = useAppStore((state) => state.settings);
  const updateSettings = useAppStore((state) => state.updateSettings);
  const isReducedBySystem = useTheme().isReduceMotionEnabled && !settings.reduceMotion;

  return (
    <>
      <SegmentedControl
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
        className="my-2"
      />
      <SwitchRow
        title="Large text"
        subtitle="Bigger words and formulas"
        icon="text"
        iconColor="blue"
        value={settings.largeText}
        onChange={(largeText) => updateSettings({ largeText })}
      />
      <SwitchRow
        title="Reduce motion"
        subtitle={
          isReducedBySystem ? 'Already on in system settings' : 'Still diagrams and screens'
        }
        icon="pause"
        iconColor="teal"
        value={settings.reduceMotion}
        onChange={(reduceMotion) => updateSettings({ reduceMotion })}
      />
    </>
  );
}
