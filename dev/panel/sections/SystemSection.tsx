import { SCENARIOS } from '../../scenarios';
import {
  PanelRow,
  PanelSection,
  StateToggle,
  type SectionProps,
} from '../controls';

export function SystemSection({
  services: { storage, lifecycle },
}: SectionProps) {
  return (
    <>
      <PanelSection title="Start from">
        <div className="links">
          {Object.keys(SCENARIOS).map(name => (
            <a key={name} href={`?scenario=${name}`}>
              {name}
            </a>
          ))}
        </div>
      </PanelSection>
      <PanelSection title="System">
        <StateToggle
          label="App in foreground"
          state={lifecycle.state}
          field="isActive"
        />
        <StateToggle
          label="Storage writes fail"
          state={storage.state}
          field="isWriteFailing"
        />
        <StateToggle
          label="Storage reads fail"
          state={storage.state}
          field="isReadFailing"
        />
        <PanelRow label="Android Back, for dialogs and sheets">
          <button onClick={lifecycle.pressBack}>Press</button>
        </PanelRow>
      </PanelSection>
    </>
  );
}
