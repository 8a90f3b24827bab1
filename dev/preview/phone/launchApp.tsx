import { createNavigationContainerRef } from '@react-navigation/native';
import { signOut } from 'firebase/auth';
import type { ReactElement } from 'react';
import { z } from 'zod/v3';

import { App } from '../../../app/src/App';
import { createServices } from '../../../app/src/services/createServices';
import type { StackRoutes } from '../../../app/src/types/navigation';
import { controlClient } from '../../backend/controlClient';
import { createBrowserAdapters } from '../../fakes/browser/createBrowserAdapters';
import { deviceSettingsStore } from '../../fakes/browser/deviceSettingsStore';
import { emulateFontScale } from '../../fakes/browser/emulateFontScale';
import { NotificationBanner } from './NotificationBanner';
import './phone.css';

const assignmentRouteSchema = z.object({ params: z.object({ assignmentId: z.string() }) });

/** Creates the app's services on the browser stand-ins. Call it once per page load. */
export function launchApp(): ReactElement {
  const navigationRef = createNavigationContainerRef<StackRoutes>();

  function getOpenAssignmentId(): string | undefined {
    if (!navigationRef.isReady()) return undefined;
    return assignmentRouteSchema.safeParse(navigationRef.getCurrentRoute()).data?.params
      .assignmentId;
  }

  emulateFontScale(deviceSettingsStore.getState().fontScale);
  const adapters = createBrowserAdapters(getOpenAssignmentId);
  const services = createServices(adapters);

  window.previewControl = {
    async signIn(email) {
      await services.session.signIn(email, await controlClient.createCustomToken(email));
      await services.signInFlow.discardRequest();
    },
    loseAuthSession: () => signOut(adapters.firebase.auth),
    updateSettings: (settings) => deviceSettingsStore.setState(settings),
    notificationCenter: adapters.notificationCenter,
  };

  return (
    <>
      <App services={services} navigationRef={navigationRef} />
      <NotificationBanner notificationCenter={adapters.notificationCenter} />
    </>
  );
}
