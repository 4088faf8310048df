import type { ReactElement } from 'react';
import type { QueryState } from '../../api/query-state';
import { QueryFallback } from '../states/QueryFallback';
import { Screen } from './Screen';
import { ScrollContent } from './ScrollContent';

/** What a detail screen or an edit form shows while it has no record. */
export function FallbackScreen({
  title,
  query,
}: {
  title: string;
  query: QueryState;
}): ReactElement {
  return (
    <Screen title={title}>
      <ScrollContent>
        <QueryFallback query={query} shape="detail" />
      </ScrollContent>
    </Screen>
  );
}
