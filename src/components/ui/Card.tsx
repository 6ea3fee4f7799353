import { View, type ViewProps } from 'react-native';

const VARIANT_CLASSES = {
  outlined: 'rounded-card border border-divider p-5',
  panel: 'rounded-panel bg-panel p-4',
};

type CardProps = ViewProps & { variant?: keyof typeof VARIANT_CLASSES };

export function Card({ variant = 'outlined', className = '', ...props }: CardProps) {
  return <View className={`${VARIANT_CLASSES[variant]} ${className}`} {...props} />;
}
