import { i18n } from '.';
import { formatItemName } from './templateTexts';

const t = i18n.getFixedT('en');

test('a text of only spaces gets a default name', () => {
  expect(formatItemName(t, 'section', '  ')).toBe('Untitled section');
});

test('the refusal of an invalid template names the question and the limit', () => {
  const replace = { subject: 'The roof', cause: 'too_many_photos', limit: 20 };
  expect(t('refusals.template_invalid', { replace })).toBe(
    'The roof: A question can take up to 20 photos.',
  );
});
