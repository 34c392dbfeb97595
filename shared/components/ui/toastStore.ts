import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';
import { translateError } from '@/shared/i18n/errorMessages';

export interface Toast {
  message: string;
  kind: 'success' | 'info' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the current toast. A sheet or dialog covers toasts, so those use InlineError. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(translateError(error), 'error');
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
