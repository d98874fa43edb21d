import { fireEvent, screen } from '@testing-library/react-native';

export function moveSlider(label: string, value: number) {
  const slider = screen.getByTestId(`${label} slider`, { includeHiddenElements: true });
  fireEvent(slider, 'valueChange', value);
}
