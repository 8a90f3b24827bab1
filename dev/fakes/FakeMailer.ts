import type { Mailer, MailMessage } from '../../functions/src/mail/Mailer';

export class FakeMailer implements Mailer {
  readonly messages: MailMessage[] = [];
  /** While set, every send rejects with it. */
  sendError: Error | null = null;

  async sendMail(message: MailMessage): Promise<void> {
    if (this.sendError) throw this.sendError;
    this.messages.push(message);
  }
}
