import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { i18n } from '@/shared/i18n/i18n';
import { useCheckPhase } from '@/shared/outcomes/confirmOutcome';
import { useColor } from '@/shared/theme/useTheme';
import { Icon, type IconName } from './Icon';
import { PhraseText } from './PhraseText';
import { Touchable, type PressAction } from './Touchable';

const VARIANTS = {
  primary: { background: 'bg-primary', color: 'on-primary' },
  soft: { background: 'bg-primary-soft', color: 'primary' },
  secondary: { background: 'bg-secondary', color: 'on-primary' },
  success: { background: 'bg-success', color: 'on-primary' },
  neutral: { background: 'bg-surface-muted', color: 'text' },
  danger: { background: 'bg-danger', color: 'on-primary' },
  dangerSoft: { background: 'bg-danger-soft', color: 'danger' },
  onMedia: { background: 'bg-white/15', color: 'on-media' },
  text: { background: 'bg-transparent', color: 'primary' },
} as const;

interface ButtonProps {
  label: string;
  /** For a `label` that repeats in each row of a list. */
  accessibilityLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isCompact?: boolean;
  /** Shows a spinner and ignores presses. After a lost response, it says that the app is checking. */
  isBusy?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps & PressAction): ReactNode {
  const { variant = 'primary', icon, isCompact, isBusy, isDisabled, className = '' } = props;
  const checkPhase = useCheckPhase();
  const label = isBusy && checkPhase ? i18n.t(`outcomes.${checkPhase}`) : props.label;
  const color = useColor(VARIANTS[variant].color);
  const sizeClasses = isCompact
    ? 'min-h-11 rounded-input px-3'
    : 'min-h-[52px] rounded-button px-5';
  const opacityClass = isDisabled ? 'opacity-40' : 'opacity-100';

  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      href={props.href}
      onPress={() => props.onPress?.()}
      className={`max-w-full flex-row items-center justify-center gap-2 py-2 ${sizeClasses} ${opacityClass} ${VARIANTS[variant].background} ${className}`}
    >
      {isBusy ? <ActivityIndicator color={color} /> : icon && <Icon name={icon} color={color} />}
      <PhraseText
        variant={isCompact ? 'strong' : 'button'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </PhraseText>
    </Touchable>
  );
}
