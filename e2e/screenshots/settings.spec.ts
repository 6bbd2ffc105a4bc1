import type { Page } from '@playwright/test';

import { createBackupText } from '../../test/backupFactories';
import {
  createFamilyOfFour,
  createItem,
  createSquad,
} from '../../test/factories';
import { chooseFile } from '../support/backupFiles';
import { captureState } from '../support/captureState';
import { getButton, getField } from '../support/test';

/** A click during the animation would scroll the sheet's container. */
const SHEET_OPENING_MS = 500;

const BACKUP_TEXT = createBackupText({
  squad: createFamilyOfFour().map(member => ({
    ...member,
    id: `other-${member.id}`,
  })),
  items: [createItem({ photoUris: ['a.jpg', 'b.jpg'] }), createItem()],
});

async function openRow(page: Page, name: string | RegExp): Promise<void> {
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}

async function pickBackup(page: Page, text: string): Promise<void> {
  await getButton(page, 'Settings').click();
  await chooseFile(page, /^Import backup/, text);
}

captureState('settings', 'household', page =>
  getButton(page, 'Settings').click(),
);

captureState('settings-reminder', 'household', page =>
  openRow(page, /^Default reminder/),
);

captureState('settings-erase', 'household', async page => {
  await openRow(page, 'Erase all data');
  await getField(page, 'Type ERASE to confirm').fill('ERA');
});

captureState('settings-about', 'household', page =>
  openRow(page, /^Privacy and licences/),
);

captureState('settings-licence', 'household', async page => {
  await openRow(page, /^Privacy and licences/);
  await getButton(page, /^Fonts/).click();
});

captureState('backup-progress', 'household', async page => {
  await page.evaluate(() => {
    window.fakes.archive.createArchive = (_source, _path, onProgress) =>
      new Promise(() => onProgress(0.62));
  });
  await openRow(page, /^Export backup/);
});

captureState('backup-saved', 'household', page =>
  openRow(page, /^Export backup/),
);

captureState('backup-merge', 'household', page =>
  pickBackup(page, BACKUP_TEXT),
);

captureState('backup-replace', 'household', async page => {
  await pickBackup(page, BACKUP_TEXT);
  await page.waitForTimeout(SHEET_OPENING_MS);
  await page.getByRole('radio', { name: /^Replace/ }).click();
});

captureState('backup-merge-refused', 'household', page =>
  pickBackup(
    page,
    createBackupText({ squad: createSquad(...Array(30).fill('child')) }),
  ),
);

captureState('backup-missing-photos', 'empty', async page => {
  await pickBackup(page, BACKUP_TEXT);
  await page.waitForTimeout(SHEET_OPENING_MS);
  await getButton(page, 'Replace').click();
});

captureState('backup-refused', 'household', page =>
  pickBackup(page, createBackupText({ items: [createItem({ quantity: -1 })] })),
);

captureState('backup-reminder', 'household', async page => {
  await page.evaluate(() =>
    window.fakes.storage.setMany({
      deviceState: '{"firstChangeSinceBackupAt":"2020-01-01T00:00:00.000Z"}',
    }),
  );
  await page.reload();
  await getButton(page, 'Back up').scrollIntoViewIfNeeded();
});

captureState('storage-error', 'storage-error');

captureState('storage-error-import', 'storage-error', page =>
  chooseFile(page, /^Import a backup/, BACKUP_TEXT),
);
