import { createTemplateEntry } from '@orada/domain';

import { buildTemplate } from '../../../../dev/seed/builders';
import { buildDraftContent } from '../../../../tests/support/templates/draftBuilders';
import { listTemplateItems } from './listTemplateItems';

const ENTRY = createTemplateEntry(buildTemplate({ id: 'published', version: 3, publishedAt: 1 }));
const DRAFT = {
  templateId: 'new',
  baseVersion: 0,
  content: buildDraftContent(['a']),
  updatedAt: 2,
};

test('a draft of a published template is one item, with the latest version', () => {
  const draft = { ...DRAFT, templateId: 'published', baseVersion: 2 };
  expect(listTemplateItems([ENTRY], [draft])).toMatchObject([
    { latestVersion: 3, hasEdits: true, form: { name: 'Audit' } },
  ]);
});

test('the most recent change comes first', () => {
  expect(listTemplateItems([ENTRY], [DRAFT])).toMatchObject([{ id: 'new' }, { id: 'published' }]);
});
