import { useEffect, useRef, useState } from 'react';

import type { DateTimePickerProps } from '../../../app/src/types/adapters';
import './BrowserDateTimePicker.css';

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { mode, minDate, maxDate, title, confirmLabel, cancelLabel, onConfirm, onCancel } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [value, setValue] = useState(props.value);

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog ref={dialogRef} className="date-time-picker" aria-label={title} onCancel={onCancel}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onConfirm(value);
        }}
      >
        <label>
          {title}
          <input
            required
            type={mode}
            value={value}
            min={minDate}
            max={maxDate}
            onChange={(event) => setValue(event.target.value)}
          />
        </label>
        <button type="button" onClick={onCancel}>
          {cancelLabel}
        </button>
        <button type="submit">{confirmLabel}</button>
      </form>
    </dialog>
  );
}
