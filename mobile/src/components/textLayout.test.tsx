import { fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { textVariants } from '@/theme/typography';

import { renderScreen } from '../../jest/renderScreen';
import { FittedText } from './FittedText';
import { Text } from './Text';

/** Lays a wrapping FittedText out at 150 points and returns its font size. */
function measureFontSize(text: string) {
  renderScreen(
    <FittedText variant="heading" isWrapping>
      {text}
    </FittedText>,
  );
  fireEvent(screen.getByText(text), 'layout', {
    nativeEvent: { layout: { width: 150, height: 24 } },
  });
  return StyleSheet.flatten(screen.getByText(text).props.style).fontSize;
}

test('a wrapping FittedText keeps its size when each word fits', () => {
  expect(measureFontSize('Ana Maria de la Cruz Lopez')).toBe(textVariants.heading.fontSize);
});

test('a wrapping FittedText shrinks when one word is wider than its parent', () => {
  expect(measureFontSize('Ana Featherstonehaughs')).toBeLessThan(textVariants.heading.fontSize);
});

test('Text lets a label that is only "S&P 500" wrap', () => {
  renderScreen(<Text>S&P 500</Text>);
  expect(screen.getByText(/500/).children).toEqual(['S&P 500']);
});

test('Text joins "S&P 500" in a sentence with a no-break space', () => {
  renderScreen(<Text>Ahead of the S&P 500</Text>);
  expect(screen.getByText(/Ahead/).children).toEqual(['Ahead of the S&P\u00A0500']);
});
