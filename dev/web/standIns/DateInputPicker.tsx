import { type ReactElement, useState } from 'react';
import type { DatePickerProps } from '../../../src/services/platformServices';
import { SystemDialog } from '../system/SystemDialog';

export function DateInputPicker(props: DatePickerProps): ReactElement {
  const [date, setDate] = useState(props.value);
  return (
    <SystemDialog title={props.title} onCancel={props.onCancel}>
      <form
        onSubmit={event => {
          event.preventDefault();
          props.onConfirm(date);
        }}
      >
        <input
          type="date"
          required
          lang={props.locale}
          aria-label={props.title}
          max={props.maximumDate}
          value={date}
          onChange={event => setDate(event.target.value)}
        />
        <button type="submit">{props.confirmLabel}</button>
        <button type="button" onClick={props.onCancel}>
          {props.cancelLabel}
        </button>
      </form>
    </SystemDialog>
  );
}
