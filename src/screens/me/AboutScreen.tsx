import Constants from 'expo-constants';
import { View } from 'react-native';

import { AboutSection, type AboutSectionProps } from '@/components/me/AboutSection';
import { Logo } from '@/components/ui/Logo';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';

const SECTIONS: AboutSectionProps[] = [
  {
    title: 'A learning aid',
    icon: 'school',
    color: 'yellow',
    paragraphs: [
      'Fulcrum is made for study. Check results before relying on them for engineering or safety decisions.',
      'Every formula and lab is a simplified model, and lists what it ignores.',
    ],
  },
  {
    title: 'What Verified means',
    icon: 'shield-checkmark',
    color: 'teal',
    paragraphs: [
      'A verified formula has passed three automated checks: its dimensions balance, each rearrangement satisfies the original equation, and it reproduces a separately calculated example.',
      'Whether its assumptions fit your problem is still your call.',
    ],
  },
  {
    title: 'Privacy',
    icon: 'lock-closed',
    color: 'link',
    paragraphs: [
      'There is no account and no analytics. Your progress is stored on this phone, and leaves it only in an export that you share or in your phone’s own backup.',
      'Fulcrum is free, and may show one sponsor banner while you are online. The banner’s server sees your IP address, as any website does, but nothing about you or your studies is sent.',
    ],
  },
  {
    title: 'Credits',
    icon: 'library',
    color: 'blue',
    paragraphs: [
      'Physical constants are the CODATA 2022 values. Formulas are typeset with MathJax. The typefaces are Poppins and STIX Two, and the icons are Ionicons.',
    ],
  },
];

export function AboutScreen() {
  return (
    <Screen header={<ScreenHeader title="About" />}>
      <View className="py-2">
        <Logo height={84} />
        <Text variant="title" className="pt-3 text-center">
          Fulcrum
        </Text>
        <Text color="muted" className="text-center">
          Version {Constants.expoConfig?.version}
        </Text>
      </View>
      {SECTIONS.map((section) => (
        <AboutSection key={section.title} {...section} />
      ))}
    </Screen>
  );
}
