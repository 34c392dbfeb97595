import { vars } from 'nativewind';
import { useMemo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { useTheme } from './useTheme';

/** Defines the variables behind the colour classes. The root and each modal need one. */
export function ThemeScope(props: Omit<ViewProps, 'style'>): ReactNode {
  const { colors } = useTheme();
  const variables = useMemo(() => {
    const entries = Object.entries(colors).map(
      ([token, value]) => [`--color-${token}`, value] as const,
    );
    return vars(Object.fromEntries(entries));
  }, [colors]);
  return <View {...props} style={variables} />;
}
