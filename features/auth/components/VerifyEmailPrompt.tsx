import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/shared/components/ui/Button';
import { SceneHeading } from '@/shared/components/ui/IconHeading';
import { useTranslation } from '@/shared/i18n/useTranslation';
import { LinkEmailFlow } from './LinkEmailFlow';

/**
 * Render this inside a Sheet or PageBody, in place of the content, while the current user's
 * `emailVerified` is false. It links the address without navigating, so the user stays where they were.
 */
export function VerifyEmailPrompt({
  reason,
}: {
  reason: 'tip' | 'shop' | 'earnings' | 'event';
}): ReactNode {
  const { t } = useTranslation();
  const [isLinking, setIsLinking] = useState(false);

  if (isLinking) return <LinkEmailFlow />;
  return (
    <View className="gap-4">
      <SceneHeading
        scene="amulet"
        title={t('auth.promptTitle')}
        message={t(`auth.promptMessages.${reason}`)}
      />
      <Button
        label={t('auth.promptAction')}
        icon="mail"
        variant="secondary"
        onPress={() => setIsLinking(true)}
      />
    </View>
  );
}
