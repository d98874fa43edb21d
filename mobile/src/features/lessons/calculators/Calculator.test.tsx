import { CALCULATOR_IDS, calculatorInputsSchema } from '@keelson/core/api/calculators';
import { resolveCalculatorInputs } from '@keelson/core/calculators/calculatorCatalog';
import { fireEvent, screen } from '@testing-library/react-native';

import { moveSlider } from '../../../../jest/moveSlider';
import { renderScreen } from '../../../../jest/renderScreen';
import { Calculator } from './Calculator';
import { CALCULATOR_VIEWS } from './calculatorViews';

const renderCalculator = (calculator, props = {}) =>
  renderScreen(<Calculator calculator={calculator} label="Try it" {...props} />);

function typeValue(label, text) {
  fireEvent.press(screen.getByRole('button', { name: `Type ${label}` }));
  fireEvent.changeText(screen.getByDisplayValue(/\d/), text);
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

test('a slider changes the result', () => {
  renderCalculator('compound_growth');

  moveSlider('Yearly return', 0);

  expect(screen.getByText('$72,000')).toBeOnTheScreen();
});

test('a typed value may exceed the range of its slider', () => {
  renderCalculator('safe_withdrawal');

  typeValue('Retirement savings', '$6,000,000');

  expect(screen.getByText('$20,000')).toBeOnTheScreen();
});

test.each([
  ['500', 'Enter a time of 1 month to 100 years'],
  ['', 'Enter a number'],
])('the typed time "%s" shows "%s"', (text, expectedMessage) => {
  renderCalculator('compound_growth');

  typeValue('Time', text);

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

test('a payment below the interest shows that the debt is never repaid', () => {
  renderCalculator('debt_payoff');

  moveSlider('Monthly payment', 50);

  expect(screen.getByText('Never paid off')).toBeOnTheScreen();
});

test('a compact calculator shows an unused slider under "More options"', () => {
  renderCalculator('compound_growth', { isCompact: true });
  expect(screen.queryByText('Starting amount')).toBeNull();

  fireEvent.press(screen.getByText('More options'));

  expect(screen.getByText('Starting amount')).toBeOnTheScreen();
});

test.each(CALCULATOR_IDS)('%s has finite bars at both limits of each input', (calculator) => {
  const { sliders, presentOutput } = CALCULATOR_VIEWS[calculator];

  const amounts = sliders.flatMap(({ name }) => {
    const { minValue, maxValue } = calculatorInputsSchema.shape[name];
    return [minValue, maxValue]
      .flatMap(
        (value) => presentOutput(resolveCalculatorInputs(calculator, { [name]: value })).bars,
      )
      .flatMap((bar) => bar.amounts);
  });

  expect(amounts.filter((amount) => !Number.isFinite(amount))).toEqual([]);
});
