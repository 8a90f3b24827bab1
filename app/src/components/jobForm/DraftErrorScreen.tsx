import { useNavigation } from '@react-navigation/native';

import { StorageErrorMessage } from '../common/StorageErrorMessage';
import { Screen, ScreenHeader } from '../ui';

interface DraftErrorScreenProps {
  title: string;
  drafts: { retryRead: () => void }[];
}

/** Replaces a form whose stored draft cannot be read, so that no input overwrites the draft. */
export function DraftErrorScreen({ title, drafts }: DraftErrorScreenProps) {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title={title} onBack={() => navigation.goBack()} />}>
      <StorageErrorMessage onRetry={() => drafts.forEach((draft) => draft.retryRead())} />
    </Screen>
  );
}
