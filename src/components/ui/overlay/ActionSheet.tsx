import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '../controls/IconButton';
import { MenuRow, type MenuRowProps } from '../controls/MenuRow';
import { Sheet } from './Sheet';

export type SheetAction = Pick<
  MenuRowProps,
  'label' | 'description' | 'icon' | 'isDestructive' | 'disabledReason' | 'onPress'
>;

interface ActionMenuProps {
  title: string;
  subtitle?: string;
  /** Falsy entries are skipped, so that an action can be conditional. */
  actions: (SheetAction | false | null | undefined)[];
}

interface ActionSheetProps extends ActionMenuProps {
  isVisible: boolean;
  onClose: () => void;
}

export function ActionSheet({ actions, ...sheetProps }: ActionSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <View>
        {actions.map(
          (action) =>
            action && (
              <MenuRow
                key={action.label}
                {...action}
                trailing={null}
                onPress={() => {
                  sheetProps.onClose();
                  action.onPress();
                }}
              />
            ),
        )}
      </View>
    </Sheet>
  );
}

/** The "More actions" button of a header, with its sheet. */
export function ActionMenu(menuProps: ActionMenuProps): ReactElement | null {
  const [isOpen, setIsOpen] = useState(false);
  if (!menuProps.actions.some(Boolean)) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={() => setIsOpen(true)} />
      <ActionSheet {...menuProps} isVisible={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
