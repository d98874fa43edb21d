import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { Row } from './Flex';
import { useIsNarrow } from './useIsNarrow';

type ButtonRowProps = { buttons: readonly Omit<ComponentProps<typeof Button>, 'style'>[] };

/** Buttons of equal width, side by side. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  const isNarrow = useIsNarrow();
  return (
    <Row align="stretch">
      {buttons.map((button) => (
        <Button
          key={button.label}
          {...button}
          icon={isNarrow ? undefined : button.icon}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, paddingHorizontal: 6 },
});
