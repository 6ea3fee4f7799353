import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useTheme } from '@/contexts/ThemeContext';

/** A screen's most prominent card. Its content uses the onBrand color. */
export function GradientCard({ className = '', children, ...props }: ViewProps) {
  const { colors } = useTheme();
  return (
    <View className="overflow-hidden rounded-card" {...props}>
      <LinearGradient
        colors={[colors.brand, colors.brandDark]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View className={`p-5 ${className}`}>{children}</View>
    </View>
  );
}
