import Bugsnag, { type Client, type Event } from '@bugsnag/expo';

import type { CrashReporter, NetworkStatus } from '../types/adapters';
import { redactPersonalData } from './redactPersonalData';

function redactEvent(event: Event): void {
  for (const error of event.errors) error.errorMessage = redactPersonalData(error.errorMessage);
  // Both default to an identifier that Bugsnag keeps in the keychain.
  event.setUser();
  event.device.id = undefined;
  // Bugsnag copies a `cause` that is not an Error into this section.
  event.clearMetadata('error cause');
}

function startBugsnag(apiKey: string, network: NetworkStatus): Client | null {
  try {
    return Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      logger: null,
      // The other types quote console output, request URLs and error messages.
      enabledBreadcrumbTypes: ['state'],
      // Bugsnag stores a thrown value that is not an Error under this key.
      redactedKeys: ['non-error parameter'],
      onError(event) {
        redactEvent(event);
        // Returning false drops the report, which Bugsnag would otherwise queue on disk.
        return network.isOnline();
      },
    });
  } catch {
    // `start` reads the secure store, which can throw. The app then runs without crash reports.
    return null;
  }
}

/** Also reports uncaught errors. Without `apiKey` it drops every report. */
export function createCrashReporter(
  apiKey: string | undefined,
  network: NetworkStatus,
): CrashReporter {
  const client = apiKey ? startBugsnag(apiKey, network) : null;
  return {
    reportError(error) {
      client?.notify(error instanceof Error ? error : new Error(String(error)));
    },
  };
}
