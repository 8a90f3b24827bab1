import { once } from 'node:events';
import { createServer } from 'node:http';

import { DEV_HOST, DEV_PORTS } from '../environment';
import { connectToEmulators } from './connectToEmulators';
import { createControlApi } from './createControlApi';
import { createInboxServer, type InboxMessage } from './createInboxServer';

/** Starts the SMTP server and the control API on loopback. Resolves to a function that stops both. */
export async function startControlServer(): Promise<() => Promise<void>> {
  const emulators = connectToEmulators();
  const inbox: InboxMessage[] = [];
  const smtpServer = createInboxServer((message) => inbox.unshift(message));
  const httpServer = createServer(createControlApi(emulators, inbox));
  // Without a listener, a client that drops its connection would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP server error: ${error.message}`));

  await Promise.all([
    once(smtpServer.listen(DEV_PORTS.smtp, DEV_HOST), 'listening'),
    once(httpServer.listen(DEV_PORTS.control, DEV_HOST), 'listening'),
  ]);

  return async function stopControlServer() {
    const httpServerClosed = once(httpServer.close(), 'close');
    httpServer.closeAllConnections();
    await httpServerClosed;
    await new Promise<void>((resolve) => smtpServer.close(resolve));
    await emulators.disconnect();
  };
}
