import type { ReactNode } from 'react';

import './preview.css';

export const CONTROL_PANEL_ID = 'control-panel';

/** The app inside the frame renders the control panel into this page through a portal. */
export function PhoneFrame({ appUrl }: { appUrl: string }): ReactNode {
  return (
    <main id="preview">
      <iframe title="Deckle" src={appUrl} />
      <aside id={CONTROL_PANEL_ID} />
    </main>
  );
}
