import { QueryClient, QueryClientProvider } from '@tanstack/react-query';

import { AppIcon } from '../AppIcon';
import { DeviceControls } from './DeviceControls';
import { Inbox } from './Inbox';
import { MediaStoreControl } from './MediaStoreControl';
import { TestLogins } from './TestLogins';
import './panel.css';

/** The control server stays reachable while the simulated phone is offline. */
const queryClient = new QueryClient({
  defaultOptions: { queries: { networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

interface PanelProps {
  getAppWindow: () => Window | null | undefined;
}

export function Panel({ getAppWindow }: PanelProps) {
  return (
    <QueryClientProvider client={queryClient}>
      <aside className="panel">
        <header>
          <AppIcon />
          <div>
            <h1>Orada preview</h1>
            <p>The phone app, on local emulators</p>
          </div>
          <button className="chip" onClick={() => getAppWindow()?.location.reload()}>
            Restart app
          </button>
        </header>
        <div className="column">
          <TestLogins onSignIn={async (email) => getAppWindow()?.previewControl.signIn(email)} />
          <Inbox />
        </div>
        <section className="card column">
          <DeviceControls />
          <MediaStoreControl />
        </section>
      </aside>
    </QueryClientProvider>
  );
}
