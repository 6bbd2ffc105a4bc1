import { useStore } from 'zustand';

import type { LocalNotification } from '@/services/notifications';

import {
  PanelRow,
  PanelSection,
  Readout,
  type SectionProps,
  StateSelect,
  StateToggle,
  SystemSettings,
} from '../controls';

const PERMISSIONS = ['granted', 'denied', 'undetermined'] as const;

function formatNotification({ timestamp, title }: LocalNotification): string {
  const time = new Date(timestamp).toLocaleString(undefined, {
    dateStyle: 'medium',
    timeStyle: 'short',
  });
  return `${time} · ${title}`;
}

export function AlertsSection({
  services: { notifications, lifecycle },
}: SectionProps) {
  const { state } = notifications;
  const { pending, delivered } = useStore(state);
  const sortedPending = [...pending].sort(
    (first, second) => first.timestamp - second.timestamp,
  );

  return (
    <PanelSection title="Alerts">
      <SystemSettings lifecycle={lifecycle}>
        <StateSelect
          label="Notification permission"
          state={state}
          field="permission"
          options={PERMISSIONS}
        />
        <StateToggle
          label="Android 12 or later"
          state={state}
          field="hasDeliveryRestrictions"
        />
        <StateToggle
          label="Exact alarms allowed"
          state={state}
          field="isExact"
        />
      </SystemSettings>
      <StateSelect
        label="Answer to the prompt"
        state={state}
        field="promptAnswer"
        options={PERMISSIONS}
      />
      <StateToggle
        label="Scheduling fails"
        state={state}
        field="isScheduleFailing"
      />
      {delivered.map(({ id, title, body }) => (
        <PanelRow
          key={id}
          label={`Delivered: ${title} (${body.split('\n').join(', ')})`}
        >
          <button
            aria-label={`Tap ${id}`}
            onClick={() => notifications.press(id)}
          >
            Tap
          </button>
        </PanelRow>
      ))}
      <Readout label="Pending alerts" value={pending.length} />
      <div className="list">
        {sortedPending.map(notification => (
          <PanelRow
            key={notification.id}
            label={formatNotification(notification)}
          >
            <button
              aria-label={`Fire ${notification.id}`}
              onClick={() => notifications.fire(notification.id)}
            >
              Fire
            </button>
          </PanelRow>
        ))}
      </div>
    </PanelSection>
  );
}
