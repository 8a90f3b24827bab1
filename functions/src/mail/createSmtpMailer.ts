import { createTransport } from 'nodemailer';
import { z } from 'zod/v3';

import type { GetSecret } from '../core/secrets';
import { type Mailer, RecipientRejectedError } from './Mailer';

/** Nodemailer's defaults are longer than a function's timeout. */
const SMTP_TIMEOUT_MS = 10_000;

const smtpErrorSchema = z
  .object({ code: z.string(), command: z.string(), responseCode: z.number() })
  .partial()
  .catch({});

/** Keeps only the codes, because the server's response text can contain the address. */
function convertSmtpError(error: unknown): Error {
  const { code, command, responseCode = 0 } = smtpErrorSchema.parse(error);
  const message = `SMTP command ${command} failed with ${code}, response code ${responseCode}`;
  const isRecipientRejected = command === 'RCPT TO' && responseCode >= 500;
  return isRecipientRejected ? new RecipientRejectedError(message) : new Error(message);
}

export function createSmtpMailer(getSecret: GetSecret, senderAddress: string): Mailer {
  return {
    async sendMail(message) {
      const transport = createTransport({
        url: getSecret('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({ ...message, from: { name: 'Orada', address: senderAddress } });
      } catch (error) {
        throw convertSmtpError(error);
      }
    },
  };
}
