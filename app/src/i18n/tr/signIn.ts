import type * as en from '../en/signIn';

export const signIn: typeof en.signIn = {
  welcomeTitle: 'Denetim işleri yanı başınızda',
  welcomeMessage:
    'Yakınınızdaki mağaza ziyaretlerini ve teknik denetimleri alın, yerinde raporlayın, kazancınızı takip edin.',
  continueWithEmail: 'E-posta ile devam et',
  noPassword: 'Şifre yok. Size bir kod gönderiyoruz.',
  emailTitle: 'E-posta adresiniz nedir?',
  emailMessage:
    'Giriş için altı haneli bir kod göndereceğiz. Hesabınız yoksa başvurunuz da buradan başlar.',
  emailLabel: 'E-posta adresi',
  emailErrors: {
    empty: 'E-posta adresinizi girin.',
    invalid_format: 'Adresi kontrol edin. @ ve alan adı içermeli, Türkçe karakter içermemeli.',
  },
  sendCode: 'Kod gönder',
  codeTitle: 'Kodu girin',
  codeMessage:
    '<bold>{{email}}</bold> adresine altı haneli bir kod gönderdik. Kod 10 dakika geçerli.',
  codeLabel: 'Altı haneli kod',
  resendIn: 'Yeni kod: {{time}} sonra',
  resend: 'Yeni kod gönder',
  resent: 'Yeni kod gönderildi.',
  spamHint: 'E-posta gelmediyse spam klasörüne bakın.',
  changeEmail: 'Adresi değiştir',
  submit: 'Giriş yap',
  openingAccount: 'Hesabınız açılıyor',
  useAnotherAccount: 'Başka bir hesap kullan',
};

export const signInRefusals: typeof en.signInRefusals = {
  code_already_sent:
    'Az önce bir kod gönderildi. {{count}}\u00a0sn sonra yenisini isteyebilirsiniz.',
  code_expired: 'Bu kod artık geçerli değil. Yeni bir kod isteyin.',
  code_incorrect: 'Kod yanlış. Kalan deneme hakkı: {{count}}.',
  email_undeliverable: 'Bu adrese e-posta gönderilemiyor. Yazımını kontrol edin.',
  rate_limited: 'Çok fazla deneme yapıldı. {{count}}\u00a0dk sonra tekrar deneyin.',
};
