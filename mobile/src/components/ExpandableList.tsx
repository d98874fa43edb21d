import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from './Button';
import { Divider } from './Divider';

type ExpandableListProps = {
  /** The rows, each with a key. */
  children: ReactElement[];
  collapsedRowCount: number;
  /** Completes the button's label, as in "Show all 12 questions". */
  pluralNoun: string;
};

/** Shows its first rows, and the others on request. */
export function ExpandableList({
  children: rows,
  collapsedRowCount,
  pluralNoun,
}: ExpandableListProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = !isExpanded && rows.length > collapsedRowCount;

  return (
    <View>
      {isCollapsed ? rows.slice(0, collapsedRowCount) : rows}
      {isCollapsed && (
        <>
          <Divider />
          <Button
            variant="text"
            icon="chevronDown"
            label={`Show all ${rows.length} ${pluralNoun}`}
            onPress={() => setIsExpanded(true)}
          />
        </>
      )}
    </View>
  );
}
