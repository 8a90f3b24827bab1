import { type Language, MINUTE_MS, SIGN_IN_CODE_LIFETIME_MS } from '@orada/domain';

const LIFETIME_MINUTES = SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS;

export function createSignInCodeEmail(code: string, language: Language) {
  return {
    en: {
      subject: `${code} is your Orada sign-in code`,
      text:
        `Your sign-in code is ${code}.\n\n` +
        `It works once, for ${LIFETIME_MINUTES} minutes. Do not share it with anyone. ` +
        'If you did not ask for it, you can ignore this e-mail.',
    },
    tr: {
      subject: `Orada giriş kodunuz: ${code}`,
      text:
        `Giriş kodunuz: ${code}\n\n` +
        `Kod tek kullanımlıktır ve ${LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. ` +
        'Bu kodu siz istemediyseniz bu e-postayı dikkate almayın.',
    },
  }[language];
}
