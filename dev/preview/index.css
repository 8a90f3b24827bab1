body {
  background: var(--background);
}

/* A phone has neither scroll bars that take up width nor focus rings on its text fields. */
div {
  scrollbar-width: none;
}

:where(input, textarea, [role='dialog']):focus {
  outline: none;
}

.desktop-page {
  display: flex;
  flex: 1;
  min-width: 0;
  justify-content: center;
  align-items: center;
  gap: clamp(12px, 4vw, 56px);
  padding: 0 12px;
  background: var(--surfaceMuted);
}

.desktop-page iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #101416;
  border-radius: 52px;
  background: var(--background);
  box-shadow:
    0 0 0 2px #4a5358,
    0 24px 60px rgb(4 24 31 / 28%);
}

.desktop-page .panel {
  flex: 0 1 760px;
  max-height: 100vh;
  overflow-y: auto;
}

.app-icon {
  display: grid;
  flex: none;
  place-items: center;
  width: 42px;
  height: 42px;
  border-radius: 11px;
  background: var(--brand);
}
