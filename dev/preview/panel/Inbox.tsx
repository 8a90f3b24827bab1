import { SECOND_MS, toTurkiyeTime } from '@orada/domain';
import { useQuery } from '@tanstack/react-query';

import { controlClient } from '../../backend/controlClient';
import { CopyButton } from './CopyButton';

export function Inbox() {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['inbox'],
    queryFn: controlClient.fetchInbox,
    refetchInterval: SECOND_MS,
    retry: false,
  });
  return (
    <section className="card inbox" aria-label="Inbox">
      <h2>Inbox</h2>
      {isError && <p role="alert">The backend is not running. Start it with npm run dev.</p>}
      {!isError && messages.length === 0 && <p>No e-mail yet. Sign-in codes arrive here.</p>}
      <ul aria-live="polite">
        {messages.map(({ id, to, subject, text, code, receivedAt }) => (
          <li key={id}>
            <details>
              <summary>
                <h3>{code ? 'Sign-in code' : subject}</h3>
                <p>
                  {toTurkiyeTime(receivedAt)} · {to}
                </p>
              </summary>
              <p className="message-text">{text}</p>
            </details>
            {code && <CopyButton text={code} className="code" />}
          </li>
        ))}
      </ul>
    </section>
  );
}
