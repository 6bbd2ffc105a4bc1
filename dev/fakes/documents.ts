import { createStore, type StoreApi } from 'zustand/vanilla';

import type { DocumentPicker } from '@/services/documents';

import type { FakeFileSystem } from '../../test/fakeFileSystem';

export interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

export interface SavedDocument extends FakeDocument {
  mimeType: string;
}

export interface FakeDocumentPickerState {
  /** The result of the next pickDocument call, which consumes it. */
  queuedDocument: FakeDocument | null;
  /** Oldest first. These are outside the app, so they survive an erase. */
  savedDocuments: SavedDocument[];
  /** What the system's dialog does, for both picking and saving. */
  outcome: 'confirm' | 'cancel' | 'error';
}

export interface FakeDocumentPicker extends DocumentPicker {
  state: StoreApi<FakeDocumentPickerState>;
  queueDocument(document: FakeDocument): void;
}

export interface FakeDocumentPickerOptions {
  /** Asked when no document is queued. Null means that the user cancelled. */
  chooseDocument?(): Promise<FakeDocument | null>;
  onDocumentSaved?(document: SavedDocument): void;
}

export function createFakeDocumentPicker(
  files: FakeFileSystem,
  options: FakeDocumentPickerOptions = {},
): FakeDocumentPicker {
  const state = createStore<FakeDocumentPickerState>(() => ({
    queuedDocument: null,
    savedDocuments: [],
    outcome: 'confirm',
  }));
  let pickCount = 0;

  function confirmDialog(): boolean {
    const { outcome } = state.getState();
    if (outcome === 'error') {
      throw new Error('The document provider failed');
    }
    return outcome === 'confirm';
  }

  return {
    state,
    queueDocument(document) {
      state.setState({ queuedDocument: document });
    },
    async pickDocument() {
      if (!confirmDialog()) {
        return null;
      }
      const document =
        state.getState().queuedDocument ?? (await options.chooseDocument?.());
      state.setState({ queuedDocument: null });
      if (!document) {
        return null;
      }
      pickCount += 1;
      const path = `${files.temporaryDirectory}/picked-${pickCount}`;
      files.writeBytes(path, document.bytes);
      return { name: document.name, path };
    },
    async saveDocument(path, mimeType) {
      const bytes = await files.readBytes(path);
      if (!confirmDialog()) {
        return false;
      }
      const name = path.slice(path.lastIndexOf('/') + 1);
      const document = { name, bytes, mimeType };
      state.setState(({ savedDocuments }) => ({
        savedDocuments: [...savedDocuments, document],
      }));
      options.onDocumentSaved?.(document);
      return true;
    },
  };
}
