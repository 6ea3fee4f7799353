import type { Ref } from 'react';
import {
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

const FONT_SIZE = 16;

export type TextInputProps = NativeTextInputProps & { label: string; ref?: Ref<NativeTextInput> };

/** A borderless themed input that fills a row. The enclosing field draws the frame and the focus state. */
export function TextInput({ label, className = '', ...props }: TextInputProps) {
  const { colors, scheme, textScale } = useTheme();
  return (
    <NativeTextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      cursorColor={colors.link}
      keyboardAppearance={scheme}
      // The type scale's classes also set lineHeight, which shifts an input's text off center on iOS.
      style={{ fontSize: FONT_SIZE * textScale, outlineWidth: 0, outlineStyle: 'solid' }}
      className={`min-h-touch min-w-0 flex-1 p-0 font-regular text-foreground ${className}`}
      {...props}
    />
  );
}
