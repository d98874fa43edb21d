import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyView } from '@/components/StatusViews';

type MissingContentViewProps = { kind: 'lesson' | 'track' | 'calculator' };

export function MissingContentView({ kind }: MissingContentViewProps): ReactElement {
  return (
    <EmptyView
      illustration="search"
      title={`We couldn’t find that ${kind}`}
      message="The link may be out of date."
      action={{ label: 'Browse lessons', onPress: () => router.dismissTo('/coach?section=learn') }}
    />
  );
}
