import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';

import { DesktopPage } from './DesktopPage';
import { installThemeVariables } from './installThemeVariables';
import { PanelDrawer } from './panel/PanelDrawer';
import { launchApp } from './phone/launchApp';
import { SystemBars } from './phone/SystemBars';
import { PHONE_SCREEN_QUERY } from './PreviewControl';
import './index.css';

const phoneWidthQuery = matchMedia('(max-width: 699px)');

function createPage() {
  if (location.search === PHONE_SCREEN_QUERY) {
    return (
      <>
        {launchApp()}
        <SystemBars />
      </>
    );
  }
  phoneWidthQuery.addEventListener('change', () => location.reload());
  if (!phoneWidthQuery.matches) return <DesktopPage />;
  return (
    <>
      {launchApp()}
      <PanelDrawer />
    </>
  );
}

installThemeVariables();
const page = createPage();
registerRootComponent(() => page);
