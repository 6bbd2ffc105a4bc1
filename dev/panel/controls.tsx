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
  const isChecked = useStore(state, current => Boolean(current[field]));
  return (
    <PanelRow label={label}>
      <input
        type="checkbox"
        aria-label={label}
        checked={isChecked}
        onChange={() =>
          state.setState(current => ({ ...current, [field]: !isChecked }))
        }
      />
    </PanelRow>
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
  const value = useStore(state, current => String(current[field]));
  return (
    <PanelRow label={label}>
      <select
        aria-label={label}
        value={value}
        onChange={({ target }) =>
          state.setState(current => ({ ...current, [field]: target.value }))
        }
      >
        {options.map(option => (
          <option key={option}>{option}</option>
        ))}
      </select>
    </PanelRow>
  );
}
