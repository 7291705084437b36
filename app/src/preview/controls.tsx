import type { ReactNode } from 'react';

interface SectionProps {
  title: string;
  /** The section's state in a few words, which shows while it is folded too. */
  status?: string;
  id?: string;
  children: ReactNode;
}

export function Section({ title, status, id, children }: SectionProps) {
  return (
    <details className="pv-section" id={id}>
      <summary>
        <span className="pv-title">{title}</span>
        <span className="pv-status">{status}</span>
      </summary>
      <div className="pv-stack">{children}</div>
    </details>
  );
}

export const Hint = ({ children }: { children: ReactNode }) => <p className="pv-hint">{children}</p>;

export const Row = ({ children }: { children: ReactNode }) => <div className="pv-row">{children}</div>;

export function Action({ label, onPress }: { label: string; onPress: () => unknown }) {
  return (
    <button type="button" className="pv-action" onClick={() => onPress()}>
      {label}
    </button>
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
}

export function Toggle({ label, isOn, onChange }: ToggleProps) {
  return (
    <label className="pv-field">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => onChange(event.target.checked)}
      />
    </label>
  );
}

interface ChoiceProps<Value extends string> {
  label: string;
  value: Value;
  options: readonly { value: Value; label: string }[];
  onChange: (value: Value) => unknown;
}

export function Choice<Value extends string>({ label, value, options, onChange }: ChoiceProps<Value>) {
  return (
    <label className="pv-field">
      {label}
      <select
        aria-label={label}
        value={value}
        onChange={(event) => onChange(options[event.target.selectedIndex]?.value ?? value)}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
    </label>
  );
}

interface FilePickerProps {
  label: string;
  accept: string;
  isMultiple?: boolean;
  isPrimary?: boolean;
  onPick: (files: File[]) => unknown;
}

export function FilePicker({ label, accept, isMultiple, isPrimary, onPick }: FilePickerProps) {
  return (
    <label className="pv-action pv-file" data-primary={isPrimary}>
      {label}
      <input
        type="file"
        accept={accept}
        multiple={isMultiple}
        onChange={({ target }) => {
          onPick([...(target.files ?? [])]);
          // Else choosing the same file again would not count as a change.
          target.value = '';
        }}
      />
    </label>
  );
}
