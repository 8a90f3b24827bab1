.date-time-picker {
  box-sizing: border-box;
  width: min(340px, 100vw - 32px);
  padding: 20px;
  border: 0;
  border-radius: 20px;
  background: var(--surface);
  color: var(--text);
}

.date-time-picker::backdrop {
  background: rgb(0 0 0 / 45%);
}

.date-time-picker form {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 20px 12px;
}

.date-time-picker label {
  display: grid;
  grid-column: span 2;
  gap: 16px;
  font: 18px/24px var(--font-bold);
}

.date-time-picker input {
  padding: 14px 16px;
  border: 1px solid var(--controlBorder);
  border-radius: 10px;
  outline-color: var(--primary);
  background: none;
  color: inherit;
  color-scheme: light dark;
  font: 22px var(--font-medium);
}

.date-time-picker button {
  min-height: 48px;
  border: 0;
  border-radius: 12px;
  background: var(--surfaceMuted);
  color: inherit;
  font: 16px var(--font-bold);
  cursor: pointer;
}

.date-time-picker button[type='submit'] {
  background: var(--primary);
  color: var(--onPrimary);
}
