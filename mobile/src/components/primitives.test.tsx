import { useQuery } from '@tanstack/react-query';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { getLocales } from 'expo-localization';
import { BackHandler, Platform } from 'react-native';

import { getJson } from '@/api/apiClient';
import { queryClient } from '@/api/queryClient';
import { colors } from '@/theme/tokens';

import { failEndpoint, hangEndpoint, stubEndpoint } from '../../jest/fakeApi';
import { onScreenRemoved } from '../../jest/fakeRouter';
import { renderScreen, setOnline } from '../../jest/renderScreen';
import { Button } from './Button';
import { ChangeText } from './ChangeText';
import { parseNumberText } from './fields/numberText';
import { SearchField } from './fields/SearchField';
import { SliderField } from './fields/SliderField';
import { MarkdownText } from './MarkdownText';
import { QueryView } from './QueryView';
import { BottomSheet } from './sheets/BottomSheet';
import { SheetWindow } from './sheets/SheetWindow';
import { useDiscardGuard } from './sheets/useDiscardGuard';
import { StackHeader } from './StackHeader';
import { Text } from './Text';
import { showToast } from './toast';

const pressButton = (name: string) => fireEvent.press(screen.getByRole('button', { name }));

describe('QueryView', () => {
  function Greeting() {
    const query = useQuery({ queryKey: ['greeting'], queryFn: () => getJson<string>('/greeting') });
    return (
      <QueryView query={query} skeleton={null}>
        {(text) => <Text>{text}</Text>}
      </QueryView>
    );
  }

  test('announces loading', () => {
    hangEndpoint('GET /greeting');
    renderScreen(<Greeting />);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  });

  test('retries after an error', async () => {
    failEndpoint('GET /greeting');
    renderScreen(<Greeting />);
    await screen.findByText('Something went wrong on our side');
    stubEndpoint('GET /greeting', 'Hello');
    pressButton('Retry');
    expect(await screen.findByText('Hello')).toBeVisible();
  });

  test('loads by itself when the connection returns', async () => {
    stubEndpoint('GET /greeting', 'Hello');
    setOnline(false);
    renderScreen(<Greeting />);
    await screen.findByText('You’re offline');
    setOnline(true);
    expect(await screen.findByText('Hello')).toBeVisible();
  });

  test('keeps its data when a refetch fails', async () => {
    queryClient.setQueryData(['greeting'], 'Hello');
    failEndpoint('GET /greeting');
    const { rerender } = renderScreen(<Greeting />);
    await act(() => queryClient.refetchQueries());
    rerender(<Greeting />);
    expect(screen.getByText('Hello')).toBeVisible();
  });
});

describe('useDiscardGuard', () => {
  function Editor({ hasChanges }: { hasChanges: boolean }) {
    const { discardSheet, leaveScreen } = useDiscardGuard(hasChanges);
    return (
      <>
        <StackHeader />
        <Button label="Save" onPress={leaveScreen} />
        {discardSheet}
      </>
    );
  }

  test.each([
    { hasChanges: false, buttons: ['Back'], removalCount: 1 },
    { hasChanges: true, buttons: ['Back', 'Keep editing'], removalCount: 0 },
    { hasChanges: true, buttons: ['Back', 'Discard'], removalCount: 1 },
    { hasChanges: true, buttons: ['Save'], removalCount: 1 },
  ])(
    '$buttons with hasChanges=$hasChanges removes $removalCount screens',
    ({ hasChanges, buttons, removalCount }) => {
      renderScreen(<Editor hasChanges={hasChanges} />);
      buttons.forEach(pressButton);
      expect(onScreenRemoved).toHaveBeenCalledTimes(removalCount);
    },
  );
});

describe('MarkdownText', () => {
  test('loads no image', () => {
    renderScreen(<MarkdownText>![chart](https://tracker.test/pixel.png)</MarkdownText>);
    expect(JSON.stringify(screen.toJSON())).not.toContain('tracker.test');
  });

  test('shows HTML as text', () => {
    renderScreen(<MarkdownText>{'<b>bold</b>'}</MarkdownText>);
    expect(screen.getByText('<b>bold</b>')).toBeVisible();
  });

  test('has no link without onLinkPress', () => {
    renderScreen(<MarkdownText>[site](https://site.test)</MarkdownText>);
    expect(screen.queryByRole('link')).toBeNull();
  });

  test('passes a link to onLinkPress', () => {
    const onLinkPress = jest.fn();
    renderScreen(<MarkdownText onLinkPress={onLinkPress}>[Bonds](/lessons/bonds)</MarkdownText>);
    fireEvent.press(screen.getByRole('link'));
    expect(onLinkPress).toHaveBeenCalledWith('/lessons/bonds');
  });
});

test.each([
  [{ amount: '612.4', pct: 0.73 }, '+$612.40 (0.73%)', colors.gain],
  [{ amount: '-1.84', pct: -0.72 }, '−$1.84 (0.72%)', colors.loss],
  [{ pct: -0.001 }, '0.00%', colors.textSecondary],
  [{ pct: null }, '—', colors.textSecondary],
])('ChangeText shows %j as %s', (props, expectedText, expectedColor) => {
  renderScreen(<ChangeText {...props} />);
  expect(screen.getByText(expectedText)).toHaveStyle({ color: expectedColor });
});

test.each([
  ["Today's market isn't open", 'Today’s market isn’t open'],
  ["Investors' fees", 'Investors’ fees'],
  ['What is a "bear market"?', 'What is a “bear market”?'],
  ["What does 'vested' mean?", 'What does ‘vested’ mean?'],
])('Text shows %s as %s', (text, expectedText) => {
  renderScreen(<Text>{text}</Text>);

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('Text curls an apostrophe inside a fragment', () => {
  renderScreen(
    <Text>
      <>You hold {"Moody's"}</>
    </Text>,
  );

  expect(screen.getByText('You hold Moody’s')).toBeVisible();
});

test('ChangeText moves the sign to the percentage when the amount rounds to zero', () => {
  renderScreen(<ChangeText amount="-0.000002" pct={-0.72} />);
  expect(screen.getByText('$0.00 (−0.72%)')).toBeVisible();
});

describe("a toast's action", () => {
  const onPress = jest.fn();

  beforeEach(() => {
    renderScreen(<Text>Portfolio</Text>);
    act(() => showToast('AAPL deleted', { action: { label: 'Undo', onPress } }));
    pressButton('Undo');
  });

  test('runs once', () => {
    expect(onPress).toHaveBeenCalledTimes(1);
  });

  test('hides the toast', () => {
    expect(screen.queryByText('AAPL deleted')).toBeNull();
  });
});

describe('a toast', () => {
  const renderSheet = (isVisible: boolean) => (
    <BottomSheet isVisible={isVisible} title="Rename" onClose={jest.fn()} />
  );

  beforeEach(() => {
    renderScreen(renderSheet(false));
    screen.rerender(renderSheet(true));
    act(() => showToast('Saved'));
  });

  test('shows in the window of an open sheet', () => {
    expect(within(screen.UNSAFE_getByType(SheetWindow)).getByText('Saved')).toBeOnTheScreen();
  });

  test('stays when the sheet closes', () => {
    screen.rerender(renderSheet(false));
    expect(screen.getByText('Saved')).toBeVisible();
  });
});

test('the back button clears a search on Android only', () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const onChangeText = jest.fn();
  renderScreen(<SearchField placeholder="Search" value="apple" onChangeText={onChangeText} />);

  for (const [, listener] of addListener.mock.calls) listener();

  expect(onChangeText.mock.calls).toEqual(Platform.OS === 'android' ? [['']] : []);
});

test('a screen reader steps a slider without float noise', () => {
  const onChange = jest.fn();
  renderScreen(
    <SliderField
      label="Fee"
      value={0.2}
      valueText="0.2%"
      min={0}
      max={1}
      step={0.1}
      onChange={onChange}
    />,
  );
  fireEvent(screen.getByRole('slider'), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(onChange).toHaveBeenCalledWith(0.3);
});

test.each([
  ['.', '1250'],
  [',', '1.25'],
])('with decimal separator "%s", the text 1,250 is %s', (decimalSeparator, expected) => {
  jest.mocked(getLocales).mockReturnValueOnce([{ decimalSeparator }] as never);
  expect(parseNumberText('1,250')).toBe(expected);
});
