import type { FakeDocument, SavedDocument } from '../fakes/documents';

/** Opens the browser's file chooser. */
export async function chooseDocument(): Promise<FakeDocument | null> {
  const input = document.createElement('input');
  input.type = 'file';
  const file = await new Promise<File | undefined>(resolve => {
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
  return file
    ? { name: file.name, bytes: new Uint8Array(await file.arrayBuffer()) }
    : null;
}

export function downloadDocument({
  name,
  bytes,
  mimeType,
}: SavedDocument): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(
    new File([bytes.slice()], name, { type: mimeType }),
  );
  link.download = name;
  link.click();
}
