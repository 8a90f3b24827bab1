import LocateOff from 'lucide-react-native/icons/locate-off';

import { Banner } from '../ui';
import { useDescribePositionError } from './useDescribePositionError';

/** Explains the `error` of `useRequestPosition`. Renders nothing while that is null. */
export function PositionErrorBanner({ error }: { error: Error | null }) {
  const describeError = useDescribePositionError();
  if (!error) return null;
  const { message, action } = describeError(error);
  return <Banner tone="danger" icon={LocateOff} message={message} actions={action && [action]} />;
}
