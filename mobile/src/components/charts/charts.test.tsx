import { fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { colors } from '@/theme/tokens';

import { renderScreen } from '../../../jest/renderScreen';
import { BarChart } from './BarChart';
import { DonutChart } from './DonutChart';
import { LineChart } from './LineChart';
import { createPlotScale, findLabelPlacement, getValueDomain, projectPoints } from './plotGeometry';

const EDGE_CASE_VALUES = [[], [5], [0, 0, 0], [null, null], [-3, null, 1e15]].map((values) => ({
  values,
}));

/** Lays the chart out at 300 points and returns its serialized tree. */
function renderChart(chart: ReactElement) {
  renderScreen(chart);
  fireEvent(screen.getByLabelText('Summary'), 'layout', {
    nativeEvent: { layout: { width: 300, height: 140 } },
  });
  return JSON.stringify(screen.toJSON());
}

test('points span the width and the height', () => {
  const values = [10, 30, 20];
  const scale = createPlotScale(3, getValueDomain(values), 100, 40);
  expect(projectPoints(values, scale)).toEqual(['0.0,40.0', '50.0,0.0', '100.0,20.0']);
});

test.each([
  {
    scenario: 'the series starts far below it',
    values: [0, 40, 80],
    lineY: 50,
    edge: 'left',
    side: 'above',
  },
  {
    scenario: 'it is at the top of the plot',
    values: [0, 50, 100],
    lineY: 0,
    edge: 'left',
    side: 'below',
  },
  {
    scenario: 'the series starts just above it',
    values: [10, 50, 100],
    lineY: 100,
    edge: 'right',
    side: 'above',
  },
])(
  'a reference line is labelled $side, on the $edge, when $scenario',
  ({ values, lineY, edge, side }) => {
    const scale = createPlotScale(values.length, [0, 100], 300, 100);
    expect(findLabelPlacement(values, scale, lineY, [0, 100])).toEqual({ edge, side });
  },
);

test('a flat line is centred', () => {
  expect(createPlotScale(2, getValueDomain([7, 7]), 100, 40).getY(7)).toBe(20);
});

test.each(EDGE_CASE_VALUES)('LineChart draws $values with finite coordinates', ({ values }) => {
  const tree = renderChart(
    <LineChart summary="Summary" series={[{ values, color: colors.gain }]} />,
  );
  expect(tree).toContain('RNSVG');
  expect(tree).not.toMatch(/NaN|Infinity/);
});

test.each(EDGE_CASE_VALUES)('BarChart draws $values with finite coordinates', ({ values }) => {
  const tree = renderChart(
    <BarChart
      summary="Summary"
      mode="stacked"
      labels={values.map(String)}
      series={[{ values, color: colors.gain }]}
    />,
  );
  expect(tree).toContain('RNSVG');
  expect(tree).not.toMatch(/NaN|Infinity|"(x|y|width|height)":null/);
});

describe('DonutChart', () => {
  const donutProps = {
    summary: 'Summary',
    slices: [
      {
        label: 'Technology',
        shortLabel: 'Tech',
        value: 60,
        valueText: '60%',
        color: colors.primary,
      },
      { label: 'Bonds', shortLabel: 'Bonds', value: 40, valueText: '40%', color: colors.gain },
    ],
    centerValue: '2',
    centerLabel: 'holdings',
    onSelect: jest.fn(),
  };

  test('its legend selects a slice', () => {
    renderScreen(<DonutChart {...donutProps} selectedLabel={undefined} />);

    fireEvent.press(screen.getByText('Bonds'));
    fireEvent.press(screen.getByRole('radio', { name: /^Bonds/ }));

    expect(donutProps.onSelect).toHaveBeenCalledWith(1);
  });

  test('its centre shows the selected slice', () => {
    renderScreen(<DonutChart {...donutProps} selectedLabel="Bonds" />);

    expect(screen.getByLabelText('Summary')).toHaveTextContent('40%of total');
  });
});
