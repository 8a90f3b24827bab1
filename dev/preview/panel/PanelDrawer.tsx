import { useState } from 'react';

import { Panel } from './Panel';

/** At phone width, the panel opens from a handle inside the screen's right margin. */
export function PanelDrawer() {
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <button
        className="drawer-handle"
        aria-label="Open the preview panel"
        onClick={() => setIsOpen(true)}
      >
        Panel
      </button>
    );
  }
  return (
    <dialog
      ref={(dialog) => dialog?.showModal()}
      className="drawer"
      aria-label="Preview panel"
      onClose={() => setIsOpen(false)}
    >
      <Panel getAppWindow={() => window} />
      <button className="drawer-close" onClick={() => setIsOpen(false)}>
        Back to the app
      </button>
    </dialog>
  );
}
