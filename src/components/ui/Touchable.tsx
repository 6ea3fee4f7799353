import { Pressable, type PressableProps } from 'react-native';

export type TouchableProps = Omit<PressableProps, 'aria-label' | 'accessibilityLabel'> & {
  /** What a screen reader speaks. */
  label: string;
};

/** The base of every control: a required label, a role, and pressed and disabled feedback. */
export function Touchable({ label, role = 'button', className = '', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      className={`active:opacity-70 ${props.disabled ? 'opacity-50' : ''} ${className}`}
      {...props}
    />
  );
}
