import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/shared/components/ui/ToastHost';
import { TranslationProvider } from '@/shared/i18n/useTranslation';
import { useStartup } from '@/shared/startup/startup';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { ThemeContext, usePreferredTheme } from '@/shared/theme/useTheme';

export function UiProviders({ children }: PropsWithChildren): ReactNode {
  const theme = usePreferredTheme();
  const { isStarting } = useStartup();
  return (
    <TranslationProvider>
      <ThemeContext value={theme}>
        <KeyboardProvider>
          <ThemeScope className="flex-1 bg-canvas">
            <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            {!isStarting && <ToastHost />}
          </ThemeScope>
        </KeyboardProvider>
      </ThemeContext>
    </TranslationProvider>
  );
}
