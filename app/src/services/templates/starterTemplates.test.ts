import { LANGUAGES } from '@orada/domain';

import { i18n } from '../../i18n';
import { toDraftContent, toTemplateContent } from './draftContent';
import { listEditorIssues } from './editorIssues';
import { createStarterContent, STARTER_NAMES } from './starterTemplates';

describe.each(STARTER_NAMES)('the starter %s', (name) => {
  test.each(LANGUAGES)('can be published as it is in %s', (language) => {
    expect(listEditorIssues(createStarterContent(i18n.getFixedT(language), name))).toEqual([]);
  });

  test('is unchanged by opening its published version', () => {
    const template = toTemplateContent(createStarterContent(i18n.getFixedT('tr'), name));
    expect(toTemplateContent(toDraftContent(template))).toEqual(template);
  });
});
