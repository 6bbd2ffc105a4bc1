import { useStore } from 'zustand';

import { getPhotoDirectory } from '@/store/photoFiles';

import {
  PanelRow,
  PanelSection,
  Readout,
  StateSelect,
  StateToggle,
  Toggle,
  type SectionProps,
} from '../controls';

export function FilesSection({
  services: { files, documents, archive },
}: SectionProps) {
  const photoCount = useStore(
    files.state,
    () => files.listFiles(getPhotoDirectory(files)).length,
  );
  const temporaryFileCount = useStore(
    files.state,
    () => files.listFiles(files.temporaryDirectory).length,
  );
  const isWriteFailing = useStore(
    files.state,
    state => state.failingOperations.length > 0,
  );
  const { savedDocuments, queuedDocument } = useStore(documents.state);
  const lastSaved = savedDocuments.at(-1);

  function toggleWriteFailure(): void {
    files.state.setState({
      failingOperations: isWriteFailing ? [] : ['copyFile', 'writeText'],
    });
  }

  return (
    <PanelSection title="Files">
      <Readout label="Stored photos" value={photoCount} />
      <Readout label="Temporary files" value={temporaryFileCount} />
      <Toggle
        label="File writes fail"
        isChecked={isWriteFailing}
        onChange={toggleWriteFailure}
      />
      <StateToggle label="Zip fails" state={archive.state} field="isFailing" />
      <StateSelect
        label="File dialog"
        state={documents.state}
        field="outcome"
        options={['confirm', 'cancel', 'error']}
      />
      <Readout
        label="Next import"
        value={queuedDocument?.name ?? 'Browser’s file chooser'}
      />
      <PanelRow label="Use the last export for it">
        <button
          disabled={lastSaved === undefined}
          onClick={() => lastSaved && documents.queueDocument(lastSaved)}
        >
          Queue
        </button>
      </PanelRow>
    </PanelSection>
  );
}
