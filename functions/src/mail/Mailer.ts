/** Plain text only, so that users' text cannot become markup. */
export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail(message: MailMessage): Promise<void>;
}

/** The SMTP server permanently refused the recipient's address. */
export class RecipientRejectedError extends Error {}
