import type { ReactElement } from 'react';

import { EmptyView } from '@/components/StatusViews';
import { askCoach } from '@/navigation/askCoach';

type NoMatchViewProps = { question: string };

/** The result of a search that found nothing, which offers to ask the coach `question`. */
export function NoMatchView({ question }: NoMatchViewProps): ReactElement {
  return (
    <EmptyView
      isCompact
      illustration="search"
      title="No match"
      message="Try another word, or ask the coach."
      action={{
        label: 'Ask the coach',
        icon: 'coach',
        variant: 'coach',
        onPress: () => askCoach(question),
      }}
    />
  );
}
