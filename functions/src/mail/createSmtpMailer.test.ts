import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { createSmtpMailer } from './createSmtpMailer';
import { RecipientRejectedError } from './Mailer';

const MESSAGE = { to: 'deniz@example.com', subject: 'Başvurunuz', text: '<b>Işıl</b>' };
const UNKNOWN_ADDRESS = 'unknown@example.com';

let smtpServer;
let mailer;
let receivedMessage;

beforeAll(async () => {
  smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address === UNKNOWN_ADDRESS ? new Error(`no mailbox ${address}`) : undefined),
    onData: async (stream, _session, done) => {
      receivedMessage = await simpleParser(stream);
      done();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  const url = `smtp://127.0.0.1:${smtpServer.server.address().port}`;
  mailer = createSmtpMailer(() => url, 'no-reply@example.com');
});

afterAll(() => new Promise((resolve) => smtpServer.close(resolve)));

test('a message arrives as plain text, with its Turkish letters', async () => {
  await mailer.sendMail(MESSAGE);
  expect(receivedMessage).toMatchObject({
    subject: 'Başvurunuz',
    text: expect.stringContaining('<b>Işıl</b>'),
    html: false,
  });
});

test('a line break in the subject does not start a header', async () => {
  await mailer.sendMail({ ...MESSAGE, subject: 'Job\r\nCc: mert@example.com' });
  expect(receivedMessage.headers.has('cc')).toBe(false);
});

test('a refused recipient is reported as such', async () => {
  const delivery = mailer.sendMail({ ...MESSAGE, to: UNKNOWN_ADDRESS });
  await expect(delivery).rejects.toThrow(RecipientRejectedError);
});

test('an error message does not contain the address', async () => {
  const error = await mailer.sendMail({ ...MESSAGE, to: UNKNOWN_ADDRESS }).catch((error) => error);
  expect(error.message).not.toContain(UNKNOWN_ADDRESS);
});
