import { DAY_MS, getTemplateVersionId } from '@orada/domain';

import { toTemplateContent } from '../../app/src/services/templates/draftContent';
import { createStarterContent } from '../../app/src/services/templates/starterTemplates';
import { TemplateEditorPage } from '../e2e/pages/TemplateEditorPage';
import { TemplatesPage } from '../e2e/pages/TemplatesPage';
import type { Phone } from '../e2e/support';
import { buildLargeTemplate } from '../support/templates/buildLargeTemplate';
import { expect, test } from './support';

const LONG_NAME = 'Akaryakıt istasyonu market ve tuvalet denetimi (kış dönemi)';

let phone: Phone;
let templatesPage: TemplatesPage;
let editor: TemplateEditorPage;

test.beforeEach(async ({ seeder, openPhone }) => {
  phone = await openPhone(await seeder.addAdmin({ email: 'selin.karaman@example.com' }));
  templatesPage = new TemplatesPage(phone);
  editor = new TemplateEditorPage(phone);
});

test('writing a form', async ({ capture, t }) => {
  await templatesPage.open();
  await expect(templatesPage.emptyTitle).toBeVisible();
  await capture('templates-empty');

  await templatesPage.createForm();
  await expect(editor.nameField).toBeVisible();
  await capture('templates-editor-blank');

  await editor.publishButton.click();
  await capture('templates-issues');
  await editor.sheet.getByRole('button', { name: t('templates.issues.label_blank') }).click();
  await capture('templates-issue-opened');
  await editor.openPicker(t('templates.question.type'));
  await capture('templates-answer-types');
  await editor.sheet.getByRole('radio', { name: t('templates.types.single_choice') }).click();
  await capture('templates-question-errors');

  const label = t('templates.starters.questions.routesClear');
  await editor.labelField.fill(label);
  await editor.selectType('yes_no_na');
  await phone.getButton(t('common.done')).click();
  await editor.addQuestion(t('templates.starters.questions.obstructionPhoto'), 'photo');
  await phone.getText(t('templates.photos.maximum')).scrollIntoViewIfNeeded();
  await capture('templates-question-photo');
  await editor.setCondition(label, t('form.answer.no'));
  await phone.getButton(t('common.done')).scrollIntoViewIfNeeded();
  await capture('templates-question-condition');

  await editor.openPicker(t('templates.condition.label'));
  await capture('templates-condition-picker');
});

test('pasting and deleting questions', async ({ capture, t }) => {
  const labels = (['exitDoors', 'exitSigns', 'drill'] as const).map((id) =>
    t(`templates.starters.questions.${id}`),
  );
  await templatesPage.open();
  await templatesPage.createForm();
  await phone.getButton(t('common.done')).click();
  await phone.getButton(t('templates.paste.action')).click();
  await editor.pasteField.fill(labels.map((label, index) => `${index + 1}. ${label}`).join('\n'));
  await capture('templates-paste');

  await phone.getButton(t('common.cancel')).click();
  await capture('templates-paste-discard');
  await phone.getButton(t('common.discardChanges.dismiss')).click();

  await phone.getButton(t('templates.paste.confirm', { count: labels.length })).click();
  await editor.getSummary(labels[1]).click();
  await editor.setCondition(labels[0], t('form.answer.yes'));
  await editor.getSummary(labels[0]).click();
  await editor.pressQuestionAction('delete');
  await capture('templates-question-deleted');

  await editor.selectMenuAction(t('templates.deleteDraft.action'));
  await capture('templates-delete-draft');
});

test('editing a published form', async ({ seeder, capture, t }) => {
  const template = await seeder.addTemplate(toTemplateContent(createStarterContent(t, 'lift')));
  await templatesPage.open();
  await templatesPage.getCard(template.name).click();
  await expect(editor.nameField).toBeVisible();
  await capture('templates-editor');

  await phone.getButton(t('templates.section.menu', { number: 1 })).click();
  await capture('templates-section-menu');
  await phone.getButton(t('templates.section.moveDown')).click();

  await phone.getButton(t('templates.editor.preview')).click();
  await expect(phone.getText(t('form.preview.message'))).toBeVisible();
  await capture('templates-preview');
  await phone.getButton(t('common.close')).click();

  await editor.publishButton.click();
  await capture('templates-publish');

  await seeder.addTemplate({ ...template, version: 2 });
  await editor.confirmButton.click();
  await expect(phone.getButton(t('templates.publish.replace'))).toBeVisible();
  await capture('templates-publish-conflict');

  await phone.setNetwork('offline');
  await phone.getButton(t('common.cancel')).click();
  await editor.goBack();
  await templatesPage.getCard(template.name).click();
  await expect(editor.nameField).toBeAttached();
  await capture('templates-editor-outdated-offline');
});

test('the list of forms', async ({ seeder, capture, t }) => {
  const largeTemplate = await seeder.addTemplate(buildLargeTemplate());
  await seeder.addTemplate({ name: LONG_NAME, version: 12, publishedAt: Date.now() - DAY_MS });
  await phone.getTab('settings').click();
  await capture('settings');

  await templatesPage.open();
  await templatesPage.getCard(largeTemplate.name).click();
  await editor.nameField.fill('Tower inspection');
  await capture('templates-editor-large');
  await editor.goBack();

  await templatesPage.newFormButton.click();
  await templatesPage.createForm(t('templates.starters.storeVisit.name'));
  await expect(editor.nameField).toBeVisible();
  await editor.goBack();
  await capture('templates-list');

  await templatesPage.newFormButton.click();
  await capture('templates-new');
});

test('the list of forms without a connection', async ({ capture, t }) => {
  await expect(phone.getTab('settings')).toBeVisible();
  await phone.setNetwork('stalled');
  await templatesPage.open();
  await expect(templatesPage.newFormButton).toBeVisible();
  await capture('templates-loading');

  await phone.setNetwork('offline');
  await expect(phone.getText(t('connection.offlineTitle'))).toBeVisible();
  await capture('templates-offline');

  await phone.updateSettings({ isDiskFull: true });
  await templatesPage.newFormButton.click();
  await templatesPage.createForm(t('templates.starters.fireSafety.name'));
  await expect(phone.getText(t('form.save.errorMessage'))).toBeVisible();
  await capture('templates-editor-not-saved');
});

test('the list of forms that cannot be loaded', async ({ seeder, capture, t }) => {
  // The app refuses to parse this form, which fails the query while the phone stays online.
  await seeder.addTemplate({ version: 0 });
  await templatesPage.open();
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('templates-error');
});

test('a form that cannot be loaded', async ({ seeder, collections, capture, t }) => {
  const { id, name, version } = await seeder.addTemplate();
  // The entry in the list stays valid, and the app refuses to parse the version.
  await collections.templateVersions.doc(getTemplateVersionId(id, version)).update({ version: 0 });
  await templatesPage.open();
  await expect(templatesPage.getCard(name)).toBeVisible();
  await phone.setNetwork('stalled');
  await templatesPage.getCard(name).click();
  await expect(phone.page.getByRole('progressbar')).toBeVisible();
  await capture('templates-editor-loading');

  await phone.setNetwork('online');
  await expect(phone.getText(t('connection.loadFailedTitle'))).toBeVisible();
  await capture('templates-editor-error');
});

test('searching forms', async ({ seeder, capture, t }) => {
  await Promise.all(Array.from({ length: 7 }, () => seeder.addTemplate()));
  await templatesPage.open();
  await phone.page.getByRole('textbox', { name: t('templates.search') }).fill('otel');
  await expect(phone.getText(t('common.noMatchesTitle'))).toBeVisible();
  await capture('templates-no-matches');
});
