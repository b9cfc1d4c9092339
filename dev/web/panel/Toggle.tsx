import type { ReactElement } from 'react';

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps): ReactElement {
  return (
    <label className="toggle">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isChecked}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
