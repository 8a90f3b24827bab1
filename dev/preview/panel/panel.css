.panel {
  display: grid;
  box-sizing: border-box;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  align-items: start;
  gap: 16px;
  min-width: 0;
  padding: 20px 4px;
  color: var(--text);
  font: 14px/19px var(--font-regular);
}

.panel :is(h1, h2, h3, p, ul) {
  margin: 0;
  padding: 0;
}
.panel h1 {
  font: 22px/26px var(--font-bold);
}
.panel h2 {
  font: 16px/22px var(--font-bold);
}
.panel h3 {
  font: 14px/19px var(--font-medium);
}
.panel p {
  color: var(--textMuted);
  overflow-wrap: anywhere;
}
.panel p[role='alert'] {
  color: var(--danger);
}
.panel :is(button, summary) {
  list-style: none;
  cursor: pointer;
}
.panel :is(header, li) {
  display: flex;
  align-items: center;
  gap: 12px;
}
.panel header {
  grid-column: 1 / -1;
}
.panel :is(header, li) > :is(div, details) {
  flex: 1;
  min-width: 0;
}
.panel li {
  padding: 7px 0;
}
.panel li + li {
  border-top: 1px solid var(--divider);
}

.card {
  display: grid;
  gap: 4px;
  padding: 16px;
  border-radius: 14px;
  background: var(--surface);
  box-shadow: 0 1px 4px rgb(11 42 52 / 8%);
}

.column {
  display: grid;
  gap: 16px;
}
.option-group {
  display: grid;
  gap: 8px;
}
.option-group + .option-group {
  padding-top: 14px;
  border-top: 1px solid var(--divider);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.chip {
  flex: none;
  min-height: 32px;
  padding: 0 12px;
  border: 1px solid var(--divider);
  border-radius: 999px;
  background: var(--surface);
  color: inherit;
  font: 13px var(--font-medium);
}

.chip:hover {
  border-color: var(--primary);
}
.chip:disabled {
  opacity: 0.5;
}
.chip[aria-pressed='true'] {
  border-color: var(--primary);
  background: var(--primary);
  color: var(--onPrimary);
}
.copy-button {
  display: flex;
  align-items: center;
  gap: 6px;
  border: 0;
}
.copy-button.address {
  padding: 0;
  background: none;
  color: var(--textMuted);
  font: inherit;
}

.copy-button.code {
  align-self: flex-start;
  padding: 7px 10px;
  border-radius: 10px;
  background: var(--primaryTint);
  color: var(--primary);
  font: 18px/24px var(--font-bold);
  letter-spacing: 1px;
}

.inbox ul {
  max-height: 220px;
  overflow-y: auto;
}
.inbox .message-text {
  padding-top: 6px;
  color: inherit;
  white-space: pre-wrap;
}

.drawer-handle {
  position: fixed;
  z-index: 10001;
  top: 40%;
  right: 0;
  padding: 12px 0;
  border: 0;
  border-radius: 8px 0 0 8px;
  background: var(--accent);
  color: var(--onAccent);
  font: 10px/14px var(--font-bold);
  writing-mode: vertical-rl;
  cursor: pointer;
}

.drawer {
  box-sizing: border-box;
  min-width: 100%;
  min-height: 100%;
  padding: 0 12px 12px;
  border: 0;
  background: var(--surfaceMuted);
}

.drawer-close {
  position: sticky;
  bottom: 0;
  width: 100%;
  min-height: 52px;
  border: 0;
  border-radius: 12px;
  background: var(--primary);
  color: var(--onPrimary);
  font: 16px var(--font-bold);
  cursor: pointer;
}
