import { View } from 'react-native';

import { RichText } from '@/components/math/RichText';
import { Icon } from '@/components/ui/Icon';
import { speakRichText } from '@/domain/text/speakTex';

const APPEARANCES = {
  unselected: { className: 'border-outline', icon: 'radio-button-off', color: 'outline' },
  selected: { className: 'border-link bg-link/10', icon: 'radio-button-on', color: 'link' },
  correct: { className: 'border-teal bg-teal/10', icon: 'checkmark-circle', color: 'teal' },
  wrong: { className: 'border-coral bg-coral/10', icon: 'close-circle', color: 'coral' },
  inactive: { className: 'border-divider', icon: 'radio-button-off', color: 'divider' },
} as const;

const SPOKEN_STATES: Partial<Record<AnswerState, string>> = {
  correct: 'Correct answer',
  wrong: 'Wrong answer',
  inactive: 'Not chosen',
};

export type AnswerState = keyof typeof APPEARANCES;

/** A choice or a submitted quantity. While it can be selected, its control carries the label. */
export function AnswerRow({ text, state }: { text: string; state: AnswerState }) {
  const { className, icon, color } = APPEARANCES[state];
  const spokenState = SPOKEN_STATES[state];
  return (
    <View
      accessible={Boolean(spokenState)}
      aria-label={spokenState && `${spokenState}: ${speakRichText(text)}`}
      className={`min-h-button flex-row items-center gap-3 rounded-field border px-4 py-3 ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
      <RichText color={state === 'inactive' ? 'muted' : 'foreground'} className="flex-1">
        {text}
      </RichText>
    </View>
  );
}
