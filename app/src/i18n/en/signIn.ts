export const signIn = {
  welcomeTitle: 'Inspection jobs, close to you',
  welcomeMessage:
    'Take store visits and technical inspections nearby, report on site and follow your pay.',
  continueWithEmail: 'Continue with e-mail',
  noPassword: 'No password. We send you a code.',
  emailTitle: 'Enter your e-mail',
  emailMessage:
    'We send a six-digit code to sign you in. New here? This also starts your application.',
  emailLabel: 'E-mail address',
  emailErrors: {
    empty: 'Enter your e-mail address.',
    invalid_format: 'Check the address. It needs an @ and a domain, and no Turkish letters.',
  },
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeMessage: 'We sent a six-digit code to <bold>{{email}}</bold>. It works for 10 minutes.',
  codeLabel: 'Six-digit code',
  resendIn: 'Send a new code in {{time}}',
  resend: 'Send a new code',
  resent: 'A new code is on its way.',
  spamHint: 'No e-mail? Look in your spam folder.',
  changeEmail: 'Change e-mail',
  submit: 'Sign in',
  openingAccount: 'Opening your account',
  useAnotherAccount: 'Use another account',
};

export const signInRefusals = {
  code_already_sent: 'A code was sent a moment ago. You can ask again in {{count}}\u00a0s.',
  code_expired: 'This code no longer works. Ask for a new one.',
  code_incorrect: 'That code is not right. Attempts left: {{count}}.',
  email_undeliverable: 'This address does not accept e-mail. Check its spelling.',
  rate_limited: 'Too many attempts. Try again in {{count}}\u00a0min.',
};
