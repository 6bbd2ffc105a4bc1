import { useStore } from 'zustand';

import type { LocationPermission } from '@/domain/position';

import { type FakePosition, MOUNT_RAINIER } from '../../fakes/location';
import {
  PanelRow,
  PanelSection,
  Readout,
  type SectionProps,
  Select,
  StateSelect,
  StateToggle,
  SystemSettings,
} from '../controls';

const PERMISSIONS: readonly LocationPermission[] = [
  'notGranted',
  'precise',
  'approximate',
  'denied',
];

const POSITIONS: Record<string, FakePosition | null> = {
  'Mount Rainier': MOUNT_RAINIER,
  'Sydney, no altitude': {
    latitude: -33.857,
    longitude: 151.215,
    altitudeM: null,
    accuracyM: 35,
  },
  'Arctic Ocean, outside UTM': {
    latitude: 86.2,
    longitude: 12.5,
    altitudeM: 2,
    accuracyM: 9,
  },
  'No signal': null,
};

function LocationControls({ services: { location, lifecycle } }: SectionProps) {
  const { position, watchCount } = useStore(location.state);
  const positionName = Object.keys(POSITIONS).find(
    name => POSITIONS[name] === position,
  );

  return (
    <PanelSection title="Location">
      <SystemSettings lifecycle={lifecycle}>
        <StateSelect
          label="Location permission"
          state={location.state}
          field="permission"
          options={PERMISSIONS}
        />
        <StateToggle
          label="Location switched on"
          state={location.state}
          field="isSwitchedOn"
        />
      </SystemSettings>
      <StateSelect
        label="Answer to the prompt"
        state={location.state}
        field="dialogAnswer"
        options={PERMISSIONS}
      />
      <Select
        label="Position"
        value={positionName}
        options={Object.keys(POSITIONS)}
        onChange={name =>
          location.state.setState({ position: POSITIONS[name] })
        }
      />
      <Readout
        label="Location watch"
        value={watchCount > 0 ? 'running' : 'stopped'}
      />
    </PanelSection>
  );
}

function BatteryControls({ services: { battery } }: SectionProps) {
  const level = useStore(battery.state, state => state.level);
  const percent = level < 0 ? -1 : Math.round(level * 100);

  function setPercent(nextPercent: number): void {
    battery.state.setState({ level: nextPercent < 0 ? -1 : nextPercent / 100 });
  }

  return (
    <PanelSection title="Battery (read every 5 s)">
      <PanelRow
        label={percent < 0 ? 'Level: not reported' : `Level: ${percent}%`}
      >
        <input
          type="range"
          aria-label="Battery level"
          min={-1}
          max={100}
          value={percent}
          onChange={({ target }) => setPercent(target.valueAsNumber)}
        />
      </PanelRow>
      <StateSelect
        label="Charger"
        state={battery.state}
        field="chargingState"
        options={['unplugged', 'charging', 'full', 'unknown']}
      />
    </PanelSection>
  );
}

function Indicator({ label, isOn }: { label: string; isOn: boolean }) {
  return (
    <Readout
      label={label}
      value={isOn ? <span className="lit">● on</span> : '○ off'}
    />
  );
}

function SignalReadouts({
  services: { camera, haptics, keepAwake },
}: SectionProps) {
  const isTorchLit = useStore(camera.state, state => state.isTorchLit);
  const isVibrating = useStore(haptics.state, state => state.isVibrating);
  const isAwake = useStore(keepAwake.state, state => state.holderCount > 0);
  return (
    <PanelSection title="SOS">
      <Indicator label="SOS torch" isOn={isTorchLit} />
      <Indicator label="Vibration" isOn={isVibrating} />
      <Indicator label="Screen kept awake" isOn={isAwake} />
    </PanelSection>
  );
}

function LinkControls({ services: { linking, clipboard } }: SectionProps) {
  const { openedMapLinks, openSettingsCount, openLocationSettingsCount } =
    useStore(linking.state);
  const clipboardText = useStore(clipboard.state, state => state.text);
  return (
    <PanelSection title="Maps and clipboard">
      <StateToggle
        label="Map app installed"
        state={linking.state}
        field="hasMapApp"
      />
      <Readout label="Last map link" value={openedMapLinks.at(-1) ?? 'none'} />
      <Readout label="Clipboard" value={clipboardText ?? 'empty'} />
      <Readout
        label="System settings opened"
        value={openSettingsCount + openLocationSettingsCount}
      />
    </PanelSection>
  );
}

export function FieldSection(props: SectionProps) {
  return (
    <>
      <SignalReadouts {...props} />
      <LocationControls {...props} />
      <BatteryControls {...props} />
      <LinkControls {...props} />
    </>
  );
}
