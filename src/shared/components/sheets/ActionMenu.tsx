import { useState } from 'react';
import { View } from 'react-native';

import { type IconName, ListRow } from '../ui';
import { SheetFrame, type SheetProps } from './SheetFrame';

export interface MenuAction {
  icon: IconName;
  label: string;
  isDestructive?: boolean;
  /** Runs after the menu has closed, so it may open a sheet or a picker. */
  onPress(): unknown;
}

interface ActionMenuProps extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title' | 'subtitle'
> {
  /** False entries are skipped. */
  actions: (MenuAction | false)[];
}

export function ActionMenu({
  isOpen,
  onClose,
  actions,
  ...sheetProps
}: ActionMenuProps) {
  const [chosenAction, setChosenAction] = useState<MenuAction | null>(null);

  function handleClose(): void {
    onClose();
    setChosenAction(null);
    chosenAction?.onPress();
  }

  return (
    <SheetFrame
      {...sheetProps}
      isOpen={isOpen && !chosenAction}
      onClose={handleClose}
    >
      <View>
        {actions.map(
          action =>
            action && (
              <ListRow
                key={action.label}
                title={action.label}
                titleColor={action.isDestructive ? 'danger' : undefined}
                icon={action.icon}
                tone={action.isDestructive ? 'danger' : 'primary'}
                hasChevron={false}
                onPress={() => setChosenAction(action)}
              />
            ),
        )}
      </View>
    </SheetFrame>
  );
}
