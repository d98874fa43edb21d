import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Screen } from '@/components/Screen';
import { EmptyView } from '@/components/StatusViews';

export function NotFoundScreen(): ReactElement {
  return (
    <Screen>
      <EmptyView
        illustration="search"
        title="This page doesn’t exist"
        message="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
