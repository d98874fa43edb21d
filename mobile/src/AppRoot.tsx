import { QueryClientProvider } from '@tanstack/react-query';
import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { queryClient } from './api/queryClient';
import { ServicesContext, type AppServices } from './services/appServices';
import { colors } from './theme/tokens';

type AppRootProps = { services: AppServices };

const routeModules = require.context('./app');

export function AppRoot({ services }: AppRootProps): ReactElement {
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <GestureHandlerRootView style={styles.root}>
          <KeyboardProvider>
            <ExpoRoot context={routeModules} />
          </KeyboardProvider>
        </GestureHandlerRootView>
      </QueryClientProvider>
    </ServicesContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
