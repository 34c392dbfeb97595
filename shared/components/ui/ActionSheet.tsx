import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ActionRow, type ActionRowProps } from './ActionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import { useActionAfterClose, type VisibilityProps } from './useOverlay';

interface ActionSheetProps extends VisibilityProps {
  title?: string;
  actions: ActionRowProps[];
}

/** A menu. An action runs once the sheet is hidden, so that it can open another modal on iOS. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const { closeAndRun, onHidden } = useActionAfterClose(sheetProps.onClose);

  return (
    <Sheet {...sheetProps} onHidden={onHidden}>
      <RowGroup>
        {actions.map(({ href, onPress, ...action }) => (
          <ActionRow
            key={action.label}
            {...action}
            onPress={() => closeAndRun(onPress ?? (() => router.navigate(href)))}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
