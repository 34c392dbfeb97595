import { useRef, type ReactNode } from 'react';
import { ActionRow, type ActionRowProps } from './ActionRow';
import { RowGroup } from './RowGroup';
import { Sheet } from './Sheet';
import type { VisibilityProps } from './useOverlay';

interface ActionSheetProps extends VisibilityProps {
  title?: string;
  actions: ActionRowProps[];
}

/** A menu. An action runs once the sheet is hidden, so that it can open another modal on iOS. */
export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactNode {
  const selectedActionRef = useRef<ActionRowProps>(null);

  function selectAction(action: ActionRowProps): void {
    selectedActionRef.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    selectedActionRef.current?.onPress();
    selectedActionRef.current = null;
  }

  return (
    <Sheet {...sheetProps} onHidden={runSelectedAction}>
      <RowGroup>
        {actions.map((action) => (
          <ActionRow key={action.label} {...action} onPress={() => selectAction(action)} />
        ))}
      </RowGroup>
    </Sheet>
  );
}
