import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { Platform, Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { ReactNativeModal } from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { ThemeScope } from '@/shared/theme/ThemeScope';
import { MAX_FONT_SCALE, MOTION_DURATION_MS } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { FontScaleLimit } from './FontScaleLimit';
import { useModalRegistration } from './openModals';
import { useGuardedPress } from './useGuardedPress';

const PLACEMENTS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown', className: 'justify-end pt-6' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut', className: 'justify-center p-6' },
} as const;

const BACKDROPS = {
  light: { backdropColor: '#1C0A15', backdropOpacity: 0.55 },
  dark: { backdropColor: '#000000', backdropOpacity: 0.7 },
};

export interface OverlayProps extends PropsWithChildren {
  isVisible: boolean;
  /** Called for a press on the backdrop, Android's back button and the screen reader's escape. */
  onClose: () => void;
  /** Called once it has left the screen. iOS can present the next modal only after that. */
  onHidden?: () => void;
}

type PlacedOverlayProps = OverlayProps & { placement: keyof typeof PLACEMENTS };

/** The modal layer under Sheet and Dialog. Most never open, so it mounts on its first opening. */
export function Overlay(props: PlacedOverlayProps): ReactNode {
  const [hasOpened, setHasOpened] = useState(false);
  if (props.isVisible && !hasOpened) setHasOpened(true);
  return hasOpened && <OverlayModal {...props} />;
}

function OverlayModal(props: PlacedOverlayProps): ReactNode {
  const { isVisible, onClose, onHidden, placement, children } = props;
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const onBackdropPress = useGuardedPress(onClose);
  // react-native-modal replaces a duration of 0 with its default.
  const duration = useReducedMotion() ? 1 : MOTION_DURATION_MS;
  const { className, ...animations } = PLACEMENTS[placement];
  useModalRegistration(isVisible);

  return (
    <ReactNativeModal
      {...animations}
      isVisible={isVisible}
      animationInTiming={duration}
      animationOutTiming={duration}
      {...BACKDROPS[scheme]}
      onBackButtonPress={onClose}
      // onModalHide precedes the native dismissal on iOS, the only platform where that is asynchronous.
      {...(Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: () => onHidden?.() })}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={{ margin: 0 }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <ThemeScope className={`flex-1 ${className}`} onAccessibilityEscape={onClose}>
          <Pressable
            role="button"
            aria-label={t('ui.close')}
            onPress={onBackdropPress}
            className="absolute inset-0"
          />
          <View
            className="shrink"
            style={{
              marginTop: insets.top,
              marginBottom: placement === 'center' ? insets.bottom : 0,
            }}
          >
            {/* A bar that opens this overlay must not limit its text. */}
            <FontScaleLimit value={MAX_FONT_SCALE}>{children}</FontScaleLimit>
          </View>
        </ThemeScope>
      </KeyboardAvoidingView>
    </ReactNativeModal>
  );
}
