import type { ComponentType } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import { App } from '@/App';

import { getFakeControls } from '../fakes/createFakeServices';
import { persistControls } from '../fakes/persistControls';

import { ControlPanel } from './ControlPanel';
import { createBrowserServices } from './createBrowserServices';
import { CONTROL_PANEL_ID, PhoneFrame } from './PhoneFrame';
import { emulatePhoneStyles } from './phoneStyles';
import { applyUrlParameters } from './urlParameters';

const MIN_FRAME_WINDOW_WIDTH = 720;

/** Returns the app, or on a wide window a phone-sized frame that loads the app again inside it. */
export async function createBrowserRoot(): Promise<ComponentType> {
  const url = new URL(window.location.href);
  // Parameters apply once, so that a reload keeps the changes made since.
  window.history.replaceState(null, '', url.pathname);

  if (window.frameElement === null && window.innerWidth >= MIN_FRAME_WINDOW_WIDTH) {
    return function FrameRoot() {
      return <PhoneFrame appUrl={url.href} />;
    };
  }

  const { services, fakes } = await createBrowserServices();
  persistControls(getFakeControls(fakes), services.keyValueStorage);
  await applyUrlParameters(url.searchParams, services, fakes);
  emulatePhoneStyles(services.textSize);

  const directionProps = { dir: services.locale.isRightToLeft() ? 'rtl' : 'ltr' };
  document.dir = directionProps.dir;
  const panelElement = window.frameElement?.ownerDocument.getElementById(CONTROL_PANEL_ID);

  return function BrowserRoot() {
    return (
      <View style={{ flex: 1 }} {...directionProps}>
        <App services={services} />
        {panelElement &&
          createPortal(<ControlPanel services={services} fakes={fakes} />, panelElement)}
      </View>
    );
  };
}
