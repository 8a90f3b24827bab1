import { randomUUID } from 'node:crypto';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface InboxMessage {
  id: string;
  to: string;
  subject: string;
  text: string;
  /** Null unless the subject contains a sign-in code. */
  code: string | null;
  receivedAt: number;
}

/** Returns an SMTP server that accepts every message and relays none. */
export function createInboxServer(onMessage: (message: InboxMessage) => void): SMTPServer {
  return new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1_000,
    onData(stream, session, done) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const code = /\b\d{6}\b/.exec(subject)?.[0] ?? null;
        for (const { address } of session.envelope.rcptTo) {
          onMessage({ id: randomUUID(), to: address, subject, text, code, receivedAt: Date.now() });
        }
        done();
      }, done);
    },
  });
}
