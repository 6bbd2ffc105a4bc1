import { useState } from 'react';
import { useStore } from 'zustand';

import { SAMPLE_BARCODE } from '../../pictures/samplePictures';
import {
  PanelRow,
  PanelSection,
  Select,
  StateSelect,
  StateToggle,
  SystemSettings,
  type SectionProps,
} from '../controls';

const SELECTION_COUNTS = ['0', '1', '2', '3', '4', '5'];

function CameraControls({ services: { camera, lifecycle } }: SectionProps) {
  const [barcode, setBarcode] = useState(SAMPLE_BARCODE);
  const isRunning = useStore(camera.state, state => state.sessionCount > 0);
  return (
    <PanelSection title="Camera">
      <PanelRow label="Code">
        <input
          aria-label="Code in view"
          size={15}
          value={barcode}
          onChange={({ target }) => setBarcode(target.value)}
        />
        <button
          disabled={!isRunning || barcode === ''}
          onClick={() => camera.scan(barcode)}
        >
          Scan code
        </button>
      </PanelRow>
      <SystemSettings lifecycle={lifecycle}>
        <StateSelect
          label="Camera permission"
          state={camera.state}
          field="permission"
          options={['undetermined', 'granted', 'denied']}
        />
        <StateToggle
          label="Has a camera"
          state={camera.state}
          field="hasCamera"
        />
        <StateToggle
          label="Has a torch"
          state={camera.state}
          field="hasTorch"
        />
      </SystemSettings>
      <StateSelect
        label="Answer to the prompt"
        state={camera.state}
        field="permissionAnswer"
        options={['granted', 'denied']}
      />
      <StateToggle
        label="Camera in use elsewhere"
        state={camera.state}
        field="isFailing"
      />
      <StateToggle
        label="Capture fails"
        state={camera.state}
        field="isCaptureFailing"
      />
    </PanelSection>
  );
}

function PhotoLibraryControls({ services: { photoLibrary } }: SectionProps) {
  const selectionCount = useStore(
    photoLibrary.state,
    state => state.selectionCount,
  );
  return (
    <PanelSection title="Photo library">
      <Select
        label="Photos picked (0 cancels)"
        value={String(selectionCount)}
        options={SELECTION_COUNTS}
        onChange={count =>
          photoLibrary.state.setState({ selectionCount: Number(count) })
        }
      />
      <StateToggle
        label="Picker fails"
        state={photoLibrary.state}
        field="isFailing"
      />
    </PanelSection>
  );
}

export function CameraSection(props: SectionProps) {
  return (
    <>
      <CameraControls {...props} />
      <PhotoLibraryControls {...props} />
    </>
  );
}
