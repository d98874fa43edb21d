import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/Flex';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { SignInButtonProps } from '@/services/appServices';
import { colors, radii, spacing } from '@/theme/tokens';

import { TEST_LOGINS } from '../testLogins';

export function TestLoginButtons({ onSignIn }: SignInButtonProps): ReactElement {
  return (
    <Column gap="sm">
      <Text variant="label">Test logins</Text>
      <View style={styles.grid}>
        {TEST_LOGINS.map(({ identityToken, title, description }) => (
          <Touchable
            key={identityToken}
            style={styles.button}
            onPress={() =>
              onSignIn(async () => ({ provider: 'apple', identity_token: identityToken }))
            }
          >
            <Text variant="bodyStrong" color="primary">
              {title}
            </Text>
            <Text variant="caption">{description}</Text>
          </Touchable>
        ))}
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexBasis: '45%',
    flexGrow: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
});
