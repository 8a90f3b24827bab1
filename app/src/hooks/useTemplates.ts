import { createTemplateEntry, type FormTemplate, type TemplateEntry } from '@orada/domain';
import { useFocusEffect } from '@react-navigation/native';
import {
  type InfiniteData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useServices, useUserServices } from '../contexts/ServicesContext';
import type { ApiError } from '../services/api/ApiError';
import { fetchDocument } from '../services/firestore/documents';
import type { Page } from '../services/firestore/pages';
import { fetchLatestTemplate, fetchTemplateEntryPage } from '../services/queries/templates';
import { PERSISTED_QUERY_OPTIONS } from '../services/queryCache/UserQueryCache';
import { toTemplateContent } from '../services/templates/draftContent';
import { listTemplateItems } from '../services/templates/listTemplateItems';
import { type TemplateDraft, TemplateDrafts } from '../services/templates/TemplateDrafts';
import { usePagedQuery } from './usePagedQuery';

function getEntryListKey(searchText = '') {
  return ['templates', 'list', searchText];
}

export function useTemplateEntries(searchText = '') {
  const { firestore } = useServices().firebase;
  return usePagedQuery({
    queryKey: getEntryListKey(searchText),
    fetchPage: (cursor) => fetchTemplateEntryPage(firestore, searchText, cursor),
    isPersisted: searchText === '',
  });
}

/** `data` is null if the template has never been published. */
export function useTemplateEntry(templateId: string | undefined) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['templates', 'entry', templateId],
    queryFn: templateId ? () => fetchDocument(firestore, 'templates', templateId) : skipToken,
  });
}

/** Loads once per signed-in user, so that every screen shares one writer of the drafts. */
export function useTemplateDrafts() {
  const services = useServices();
  const { userId } = useUserServices();
  return useQuery({
    queryKey: ['templateDrafts'],
    queryFn: () => TemplateDrafts.load(services, userId),
    staleTime: 'static',
    gcTime: Infinity,
  });
}

/** Follows the drafts only on a focused screen, so that typing in the editor renders no list. */
export function useTemplateItems({ store }: TemplateDrafts, searchText: string) {
  const query = useTemplateEntries(searchText);
  const [drafts, setDrafts] = useState(store.getState().drafts);
  useFocusEffect(
    useCallback(() => {
      setDrafts(store.getState().drafts);
      return store.subscribe((state) => setDrafts(state.drafts));
    }, [store]),
  );
  const items = useMemo(() => listTemplateItems(query.data ?? [], drafts), [query.data, drafts]);
  return { query, items };
}

export function useLatestTemplate(templateId: string) {
  const { firestore } = useServices().firebase;
  return useQuery({
    queryKey: ['templates', 'latest', templateId],
    queryFn: () => fetchLatestTemplate(firestore, templateId),
    ...PERSISTED_QUERY_OPTIONS,
  });
}

function moveEntryToTop(pages: Page<TemplateEntry>[], entry: TemplateEntry) {
  return pages.map((page, index) => {
    const otherEntries = page.items.filter(({ id }) => id !== entry.id);
    return { ...page, items: index === 0 ? [entry, ...otherEntries] : otherEntries };
  });
}

export function usePublishTemplate(drafts: TemplateDrafts) {
  const { api } = useUserServices();
  const queryClient = useQueryClient();
  return useMutation<FormTemplate, ApiError, TemplateDraft>({
    mutationFn: ({ templateId, baseVersion, content }) =>
      api.call('publishTemplate', { templateId, baseVersion, content: toTemplateContent(content) }),
    onSuccess: (template, draft) => {
      // The caches take over from the draft at once, or the form would revert until the refetch.
      queryClient.setQueryData(['templates', 'latest', template.id], template);
      queryClient.setQueryData<InfiniteData<Page<TemplateEntry>>>(
        getEntryListKey(),
        (list) =>
          list && { ...list, pages: moveEntryToTop(list.pages, createTemplateEntry(template)) },
      );
      drafts.markPublished(draft, template.version);
    },
    onSettled: () => void queryClient.invalidateQueries({ queryKey: ['templates'] }),
  });
}
