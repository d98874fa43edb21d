import { focusManager, onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { observeConnectivity } from './connectivity';

function changeAppState(state: string) {
  for (const [, listener] of jest.mocked(AppState.addEventListener).mock.calls) listener(state);
}

beforeEach(observeConnectivity);

test.each([
  ['active', true],
  ['background', false],
])('in the %s state, query focus is %s', (state, expectedFocus) => {
  changeAppState(state);
  expect(focusManager.isFocused()).toBe(expectedFocus);
});

test('a connection that returned in the background is noticed in the foreground', async () => {
  onlineManager.setOnline(false);
  changeAppState('active');
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
});
