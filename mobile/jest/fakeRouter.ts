import { useEffect } from 'react';
import { create } from 'zustand';

// Stands in for expo-router, so that a screen renders alone and `router` records its navigation.

type RemovalListener = (event: { data: { action: object } }) => void;

const useRouteParams = create<Record<string, string | undefined>>(() => ({}));
let removalListener: RemovalListener | undefined;

/** Called when going back succeeds, which a discard guard can prevent. */
export const onScreenRemoved = jest.fn();

export const router = {
  push: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  dismiss: jest.fn(),
  dismissTo: jest.fn(),
  dismissAll: jest.fn(),
  canGoBack: () => true,
  back: jest.fn(() =>
    (removalListener ?? onScreenRemoved)({ data: { action: { type: 'GO_BACK' } } }),
  ),
  setParams: jest.fn((params) => useRouteParams.setState(params)),
};

const navigation = {
  dispatch: onScreenRemoved,
  setOptions: jest.fn(),
  setParams: router.setParams,
  isFocused: () => true,
  addListener: () => () => undefined,
};

export function setRouteParams(params: Record<string, string>) {
  useRouteParams.setState(params, true);
}

export const useRouter = () => router;
export const useNavigation = () => navigation;
export const useLocalSearchParams = () => useRouteParams();
export const usePathname = () => '/';
export const useIsFocused = () => true;
export const useScrollToTop = () => undefined;

export function useFocusEffect(effect: () => undefined | (() => void)) {
  useEffect(() => effect(), [effect]);
}

export function usePreventRemove(isPrevented: boolean, listener: RemovalListener) {
  useEffect(() => {
    removalListener = isPrevented ? listener : undefined;
    return () => {
      removalListener = undefined;
    };
  });
}
