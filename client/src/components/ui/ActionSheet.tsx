import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';

import { Row } from './Row';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction {
  label: string;
  icon: LucideIcon;
  /** Runs after the sheet has closed. */
  onPress: () => void;
  description?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface ActionSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose' | 'title' | 'subtitle' | 'leading'> {
  actions: SheetAction[];
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  const selectedAction = useRef<SheetAction | null>(null);

  function selectAction(action: SheetAction): void {
    selectedAction.current = action;
    sheetProps.onClose();
  }

  function runSelectedAction(): void {
    const action = selectedAction.current;
    selectedAction.current = null;
    action?.onPress();
  }

  return (
    <Sheet {...sheetProps} onClosed={runSelectedAction}>
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            hasIconTile
            isDestructive={action.isDestructive}
            disabled={action.disabled}
            onPress={() => selectAction(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
