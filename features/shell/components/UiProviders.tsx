import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ToastHost } from '@/shared/components/ui/ToastHost';
import { i18n } from '@/shared/i18n/i18n';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { useTheme } from '@/shared/theme/useTheme';

export function UiProviders({ children }: PropsWithChildren): ReactNode {
  const { scheme } = useTheme();
  return (
    <I18nextProvider i18n={i18n}>
      
        <KeyboardProvider>
          <ThemeScope className="flex-1 bg-canvas">
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {children}
            <ToastHost />
          </ThemeScope>
        </KeyboardProvider>
      
    </I18nextProvider>
  );
}
