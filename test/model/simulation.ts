import { strToU8 } from 'fflate';

import type { ImportMode } from '@/domain/backupMerge';
import { addDaysToDate, toIsoDate } from '@/domain/isoDate';
import type { IsoDate, ItemDraft } from '@/domain/model';
import { createAlertStore } from '@/store/alertStore';
import { eraseAllData } from '@/store/erase';
import {
  changeItemQuantity,
  deleteItem,
  findItem,
  saveItem,
} from '@/store/itemActions';
import type { PhotoDraft } from '@/store/photoFiles';
import { importDrafts } from '@/store/spreadsheetImport';
import { createDefaultDraft } from '@/domain/itemForm/values';

import { exportZip, importFile, type Phone } from '../backupHelpers';
import { createSeededServices, loadStore } from '../loadStore';

export interface ItemInput {
  name: string;
  quantity: number;
  daysUntilExpiry: number | null;
  newPhotos: string[];
}

/** What the user was told is saved. It is updated only after an action resolves. */
export interface ConfirmedItem {
  name: string;
  quantity: number;
  expiryDate: IsoDate | null;
  updatedAt: string;
  /** File contents, not names. */
  photos: string[];
}

export type Model = Map<string, ConfirmedItem>;

export interface Simulation extends Phone {
  model: Model;
  backup: { bytes: Uint8Array; model: Model } | null;
  stopAlerts(): void;
}

export async function startSimulation(): Promise<Simulation> {
  const services = createSeededServices();
  const store = await loadStore(services);
  return {
    services,
    store,
    model: new Map(),
    backup: null,
    stopAlerts: createAlertStore(store).start(),
  };
}

function createDraft({
  name,
  quantity,
  daysUntilExpiry,
}: ItemInput): ItemDraft {
  const expiryDate =
    daysUntilExpiry === null
      ? null
      : addDaysToDate(toIsoDate(new Date()), daysUntilExpiry);
  return { ...createDefaultDraft('food', 30), name, quantity, expiryDate };
}

function confirmDraft(
  { model }: Simulation,
  itemId: string,
  { name, quantity, expiryDate }: ItemDraft,
  photos: string[],
): void {
  model.set(itemId, {
    name,
    quantity,
    expiryDate,
    photos,
    updatedAt: new Date().toISOString(),
  });
}

function selectItem(
  { model }: Simulation,
  index: number,
): [string, ConfirmedItem] | undefined {
  return [...model][index % model.size];
}

function writeTemporaryPhotos(
  { services }: Simulation,
  contents: string[],
): PhotoDraft[] {
  return contents.map(content => {
    const path = `${services.files.temporaryDirectory}/${services.createId()}.jpg`;
    services.files.writeBytes(path, strToU8(content));
    return { kind: 'temporary', path };
  });
}

export async function addItem(
  simulation: Simulation,
  input: ItemInput,
): Promise<void> {
  const draft = createDraft(input);
  const photos = writeTemporaryPhotos(simulation, input.newPhotos);
  const { id } = await saveItem(simulation.store, { draft, photos });
  confirmDraft(simulation, id, draft, input.newPhotos);
}

/** Keeps the item's first photo and replaces the others. */
export async function editItem(
  simulation: Simulation,
  index: number,
  input: ItemInput,
): Promise<void> {
  const [itemId, confirmed] = selectItem(simulation, index) ?? [];
  const stored = findItem(simulation.store.getState(), itemId);
  if (!stored || !confirmed) {
    return;
  }
  const draft = createDraft(input);
  const keptPhotos = stored.photoUris
    .slice(0, 1)
    .map((fileName): PhotoDraft => ({ kind: 'stored', fileName }));
  const photos = [
    ...keptPhotos,
    ...writeTemporaryPhotos(simulation, input.newPhotos),
  ];
  await saveItem(simulation.store, { itemId, draft, photos });
  confirmDraft(simulation, stored.id, draft, [
    ...confirmed.photos.slice(0, 1),
    ...input.newPhotos,
  ]);
}

export async function consumeItem(
  simulation: Simulation,
  index: number,
): Promise<void> {
  const [itemId, confirmed] = selectItem(simulation, index) ?? [];
  if (
    itemId &&
    confirmed &&
    (await changeItemQuantity(simulation.store, itemId, -1))
  ) {
    const quantity = Math.max(0, confirmed.quantity - 1);
    simulation.model.set(itemId, {
      ...confirmed,
      quantity,
      updatedAt: new Date().toISOString(),
    });
  }
}

export async function removeItem(
  simulation: Simulation,
  index: number,
): Promise<void> {
  const [itemId] = selectItem(simulation, index) ?? [];
  if (itemId) {
    await deleteItem(simulation.store, itemId);
    simulation.model.delete(itemId);
  }
}

export async function importRows(
  simulation: Simulation,
  inputs: ItemInput[],
): Promise<void> {
  const drafts = inputs.map(createDraft);
  const itemIds = await importDrafts(simulation.store, drafts, () => undefined);
  drafts.forEach((draft, index) =>
    confirmDraft(simulation, itemIds[index] ?? '', draft, []),
  );
}

export async function saveBackup(simulation: Simulation): Promise<void> {
  simulation.backup = {
    bytes: await exportZip(simulation),
    model: new Map(simulation.model),
  };
}

export async function restoreBackup(
  simulation: Simulation,
  mode: ImportMode,
): Promise<void> {
  const { backup, model } = simulation;
  if (backup === null) {
    return;
  }
  await importFile(simulation, backup.bytes, mode);
  if (mode === 'replace') {
    model.clear();
  }
  for (const [itemId, item] of backup.model) {
    if (item.updatedAt > (model.get(itemId)?.updatedAt ?? '')) {
      model.set(itemId, item);
    }
  }
}

export async function eraseData(simulation: Simulation): Promise<void> {
  await eraseAllData(simulation.store);
  simulation.model.clear();
}

export async function restartStore(simulation: Simulation): Promise<void> {
  simulation.stopAlerts();
  simulation.store = await loadStore(simulation.services);
  simulation.stopAlerts = createAlertStore(simulation.store).start();
}

/** The app waits in the background while the due notifications fire. */
export async function advanceDays(
  { services: { lifecycle, notifications } }: Simulation,
  dayCount: number,
): Promise<void> {
  lifecycle.state.setState({ isActive: false });
  jest.setSystemTime(Date.now() + dayCount * 86_400_000);
  for (const { id, timestamp } of notifications.state.getState().pending) {
    if (timestamp <= Date.now()) {
      notifications.fire(id);
    }
  }
  lifecycle.state.setState({ isActive: true });
}
