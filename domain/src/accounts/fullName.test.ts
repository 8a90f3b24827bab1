import { LIMITS } from '../limits';
import { parseFullName } from './fullName';

test('collapses white space and keeps Turkish letters', () => {
  expect(parseFullName('  Işıl \n Çağrı ')).toEqual({ ok: true, value: 'Işıl Çağrı' });
});

test.each(['', 'Deniz', 'Deniz 123'])('refuses "%s" as incomplete', (text) => {
  expect(parseFullName(text)).toEqual({ ok: false, reason: 'incomplete' });
});

test('refuses a name above the length limit', () => {
  const text = 'Deniz '.padEnd(LIMITS.nameLength + 1, 'a');
  expect(parseFullName(text)).toEqual({ ok: false, reason: 'too_long' });
});
