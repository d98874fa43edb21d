import type { ReactElement, ReactNode } from 'react';

import { QueryFallback, type QueryFallbackProps } from './QueryFallback';

type QueryViewProps<Data> = QueryFallbackProps & {
  query: { data: Data | undefined };
  children: (data: Data) => ReactNode;
};

/** Shows the query's data whenever it has any, and otherwise its loading, offline or error state. */
export function QueryView<Data>({
  children,
  ...fallbackProps
}: QueryViewProps<Data>): ReactElement {
  const { data } = fallbackProps.query;

  return data === undefined ? <QueryFallback {...fallbackProps} /> : <>{children(data)}</>;
}
