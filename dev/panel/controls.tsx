import type { PropsWithChildren, ReactNode } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { FakeServices } from '../fakes';

export interface SectionProps {
  services: FakeServices;
}

export function PanelSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  return (
    <section aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function PanelRow({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  return (
    <div className="row">
      <span>{label}</span>
      {children}
    </div>
  );
}

export function Readout({ label, value }: { label: string; value: ReactNode }) {
  return (
    <PanelRow label={label}>
      <output aria-label={label}>{value}</output>
    </PanelRow>
  );
}

interface ToggleProps {
  label: string;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

export function Toggle({ label, isChecked, onChange }: ToggleProps) {
  return (
    <PanelRow label={label}>
      <input
        type="checkbox"
        aria-label={label}
        checked={isChecked}
        onChange={() => onChange(!isChecked)}
      />
    </PanelRow>
  );
}

interface SelectProps {
  label: string;
  value: string | undefined;
  options: readonly string[];
  onChange(value: string): void;
}

export function Select({ label, value, options, onChange }: SelectProps) {
  return (
    <PanelRow label={label}>
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) => onChange(target.value)}
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </PanelRow>
  );
}

interface BoundControlProps<State, Key> {
  label: string;
  state: StoreApi<State>;
  field: Key;
}

/** A checkbox bound to a boolean field of a fake's state. */
export function StateToggle<State>({
  label,
  state,
  field,
}: BoundControlProps<State, keyof State>) {
  return (
    <Toggle
      label={label}
      isChecked={useStore(state, current => Boolean(current[field]))}
      onChange={value =>
        state.setState(current => ({ ...current, [field]: value }))
      }
    />
  );
}

interface StateSelectProps<
  State,
  Key extends keyof State,
> extends BoundControlProps<State, Key> {
  options: readonly (State[Key] & string)[];
}

/** A drop-down bound to a string field of a fake's state. */
export function StateSelect<State, Key extends keyof State>({
  label,
  state,
  field,
  options,
}: StateSelectProps<State, Key>) {
  return (
    <Select
      label={label}
      value={useStore(state, current => String(current[field]))}
      options={options}
      onChange={value =>
        state.setState(current => ({ ...current, [field]: value }))
      }
    />
  );
}

/**
 * Wraps controls that stand for the phone's settings. The app is in the
 * background while one changes, because it reads them again only on return.
 */
export function SystemSettings({
  lifecycle,
  children,
}: PropsWithChildren<Pick<FakeServices, 'lifecycle'>>) {
  function leaveAppBriefly(): void {
    if (lifecycle.isActive()) {
      lifecycle.state.setState({ isActive: false });
      setTimeout(() => lifecycle.state.setState({ isActive: true }));
    }
  }
  return <div onChangeCapture={leaveAppBriefly}>{children}</div>;
}
