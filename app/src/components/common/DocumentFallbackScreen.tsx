import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';

import { Screen, ScreenHeader, StateMessage } from '../ui';
import { QueryFallback } from './QueryFallback';

type QueryFallbackProps = ComponentProps<typeof QueryFallback>;

export interface DocumentFallbackScreenProps extends QueryFallbackProps {
  title?: string;
  /** Its `data` is undefined until the server has answered. */
  query: QueryFallbackProps['query'] & { data: unknown };
  missingState: ComponentProps<typeof StateMessage>;
}

/** Replaces a detail screen whose document is loading, cannot be loaded or does not exist. */
export function DocumentFallbackScreen({
  title,
  query,
  skeleton,
  missingState,
}: DocumentFallbackScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      {query.data === undefined ? (
        <QueryFallback query={query} skeleton={skeleton} />
      ) : (
        <StateMessage tone="neutral" {...missingState} />
      )}
    </Screen>
  );
}
