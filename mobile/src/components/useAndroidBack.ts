import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled` on the focused screen, Android back calls `onBack` instead of navigating. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
