import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { useModalRegistration } from './openModals';

interface FullScreenModalProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for Android's back button and the screen reader's escape. */
  onClose: () => void;
  /** Black in both schemes, for photos. */
  isBlack?: boolean;
}

/** A screen that returns a value to the component under it, which a route cannot do. */
export function FullScreenModal(props: FullScreenModalProps): ReactNode {
  const { isVisible, onClose, isBlack, children } = props;
  const animationType = isBlack ? 'fade' : 'slide';
  useModalRegistration(isVisible);

  return (
    <Modal
      visible={isVisible}
      animationType={useReducedMotion() ? 'none' : animationType}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
    >
      <GestureHandlerRootView>
        <ThemeScope
          className={`flex-1 ${isBlack ? 'bg-black' : 'bg-canvas'}`}
          onAccessibilityEscape={onClose}
        >
          {isBlack && <StatusBar style="light" />}
          {children}
        </ThemeScope>
      </GestureHandlerRootView>
    </Modal>
  );
}
