import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_500Medium } from '@expo-google-fonts/dm-sans/500Medium';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { useFonts } from 'expo-font';
import { useRef } from 'react';

import { Panel } from './panel/Panel';
import { PHONE_SCREEN_QUERY } from './PreviewControl';

/** The app runs in an iframe, so that its modals and window dimensions are those of the phone. */
export function DesktopPage() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [areFontsLoaded] = useFonts({ DMSans_400Regular, DMSans_500Medium, DMSans_700Bold });
  return (
    <main className="desktop-page">
      <iframe ref={frameRef} title="Orada" src={PHONE_SCREEN_QUERY} />
      {areFontsLoaded && <Panel getAppWindow={() => frameRef.current?.contentWindow} />}
    </main>
  );
}
