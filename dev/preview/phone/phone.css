body:has(.system-bars) {
  --inset-top: 47px;
  --inset-bottom: 34px;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
body > div[style*='safe-area-inset'] {
  padding: var(--inset-top, 0) 0 var(--inset-bottom, 0) !important;
}

.system-bars {
  position: fixed;
  z-index: 10000;
  inset: 0;
  color: white;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 6px;
  height: var(--inset-top);
  padding: 0 30px 0 36px;
  font: 16px var(--font-bold);
}

.status-bar::before {
  flex: 1;
  content: attr(data-time);
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

/* The smallest phones have a home button and no notch. */
@media (max-width: 359px) {
  body:has(.system-bars) {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .status-bar {
    padding: 0 8px;
    font-size: 12px;
  }

  .home-indicator {
    display: none;
  }
}

.notification-banner {
  position: fixed;
  z-index: 10001;
  top: calc(var(--inset-top, 0px) + 6px);
  left: 8px;
  display: flex;
  align-items: center;
  gap: 12px;
  width: calc(100% - 16px);
  padding: 12px 14px;
  border: 1px solid var(--divider);
  border-radius: 22px;
  background: var(--surface);
  box-shadow: 0 10px 32px rgb(4 24 31 / 28%);
  color: var(--text);
  font: 14px/19px var(--font-regular);
  text-align: left;
  cursor: pointer;
  animation: slide-down 250ms ease-out;
}

.notification-banner strong {
  display: block;
  font: 15px/20px var(--font-bold);
}

@keyframes slide-down {
  from {
    translate: 0 -160%;
  }
}

/*
 * A covered screen keeps its layout, as on a phone. The web navigator sets `display: none`, under
 * which a list measures the height of each row as 0, and so loads and mounts all of them.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
