import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { Action } from '../Button';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { BottomSheet } from './BottomSheet';

export type SheetAction = Required<Action> & { description?: string; isDestructive?: boolean };

type ActionSheetProps = {
  isVisible: boolean;
  title: string;
  actions: SheetAction[];
  onClose: () => void;
  /** Shown above the actions. */
  children?: ReactNode;
};

export function ActionSheet({ actions, children, ...sheetProps }: ActionSheetProps): ReactElement {
  function runAction({ onPress }: SheetAction): void {
    sheetProps.onClose();
    onPress();
  }

  return (
    <BottomSheet {...sheetProps}>
      {children}
      <View>
        {actions.map((action, index) => (
          <ListRow
            key={action.label}
            title={action.label}
            titleColor={action.isDestructive ? 'loss' : undefined}
            subtitle={action.description}
            maxLineCount={2}
            leading={
              <IconTile icon={action.icon} tone={action.isDestructive ? 'loss' : 'primary'} />
            }
            hasDivider={index > 0}
            onPress={() => runAction(action)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
