import { useMutation, useQuery } from '@tanstack/react-query';

import { controlClient } from '../../backend/controlClient';
import type { MediaStoreMode } from '../../backend/mediaStoreMode';
import { type Option, OptionGroup } from './OptionGroup';

const MODE_OPTIONS: Option<MediaStoreMode>[] = [
  { value: 'normal', label: 'Normal', description: 'Photos are stored on this computer.' },
  { value: 'slow', label: 'Slow', description: 'Each upload takes several seconds.' },
  { value: 'fail', label: 'Fail', description: 'Uploads fail, and the app retries them.' },
  { value: 'refuse', label: 'Refuse', description: 'The store turns every photo down.' },
  { value: 'production', label: 'Production', description: 'The real store, in Firestore.' },
];

export function MediaStoreControl() {
  const mode = useQuery({
    queryKey: ['mediaStoreMode'],
    queryFn: controlClient.fetchMediaStoreMode,
  });
  const setMode = useMutation({
    mutationFn: controlClient.setMediaStoreMode,
    onSettled: () => mode.refetch(),
  });
  return (
    <OptionGroup
      title="Media store"
      options={MODE_OPTIONS}
      selectedValue={mode.data}
      onSelect={setMode.mutate}
    />
  );
}
