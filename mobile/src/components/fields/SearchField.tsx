import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';
import { maxFontScales } from '@/theme/typography';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { useAndroidBack } from '../useAndroidBack';
import { InputBox, type InputBoxProps } from './InputBox';

type SearchFieldProps = InputBoxProps & {
  /** Also the label for screen readers. */
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
};

export function SearchField(props: SearchFieldProps): ReactElement {
  const { placeholder, value, onChangeText } = props;
  useAndroidBack(value !== '', () => onChangeText(''));

  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxFontSizeMultiplier={maxFontScales.compact}
      leading={<Icon name="search" />}
      trailing={
        value !== '' && (
          <View style={styles.clearButton}>
            <IconButton
              variant="bare"
              icon="close"
              color="textSecondary"
              label="Clear text"
              onPress={() => onChangeText('')}
            />
          </View>
        )
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
