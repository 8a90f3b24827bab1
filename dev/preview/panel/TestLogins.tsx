import { useMutation } from '@tanstack/react-query';

import { TEST_LOGINS } from '../../seed/testLogins';
import { CopyButton } from './CopyButton';

interface TestLoginsProps {
  onSignIn: (email: string) => Promise<void>;
}

export function TestLogins({ onSignIn }: TestLoginsProps) {
  const signIn = useMutation({ mutationFn: onSignIn });
  return (
    <section className="card">
      <h2>Test logins</h2>
      <p>
        Type an address in the app to get its code below. Any new address starts an application.
      </p>
      <ul>
        {Object.values(TEST_LOGINS).map(({ email, description }) => (
          <li key={email}>
            <div>
              <h3>{description}</h3>
              <CopyButton text={email} className="address" />
            </div>
            <button
              className="chip"
              aria-label={`Switch to ${email}`}
              title="Skips the code"
              disabled={signIn.isPending}
              onClick={() => signIn.mutate(email)}
            >
              Switch
            </button>
          </li>
        ))}
      </ul>
      {signIn.isError && <p role="alert">Could not switch. Check that the network is Online.</p>}
    </section>
  );
}
