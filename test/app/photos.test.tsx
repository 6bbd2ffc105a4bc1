import { act, fireEvent, screen } from '@testing-library/react-native';

import { getPhotoDirectory, getPhotoPath } from '@/store/photoFiles';

import type { FakeServices } from '../../dev/fakes';
import { createFoodItem } from '../factories';
import { createSeededServices } from '../loadStore';
import {
  advanceTime,
  installFakeClock,
  openTab,
  pressButton,
  renderApp,
  restartApp,
} from '../renderApp';

installFakeClock();

let services: FakeServices;

async function openRice(): Promise<void> {
  await openTab('Inventory');
  await pressButton(/^Rice, /);
}

async function openEditor(photoUris: string[] = []): Promise<void> {
  services = createSeededServices({ items: [createFoodItem({ photoUris })] });
  for (const fileName of photoUris) {
    services.files.writeBytes(
      getPhotoPath(services.files, fileName),
      Buffer.from(fileName),
    );
  }
  await renderApp(services);
  await openRice();
}

async function pickPhotos(selectionCount: number): Promise<void> {
  services.photoLibrary.state.setState({ selectionCount });
  await pressButton('Choose from library');
}

async function takePhoto(): Promise<void> {
  await pressButton('Take photo');
  await pressButton('Shutter');
}

async function discardChanges(): Promise<void> {
  await pressButton('Cancel');
  await pressButton('Discard');
}

function listAllFiles(): string[] {
  return Object.keys(services.files.state.getState().files);
}

/** The fake file system gives a missing file an empty data URI. */
function countReadableThumbnails(): number {
  return screen
    .queryAllByTestId('photo-thumbnail')
    .filter(image => image.props.source.uri !== 'data:,').length;
}

it('acceptance 7: blocks the sixth photo, and keeps five across a restart', async () => {
  await openEditor();
  await takePhoto();
  await pickPhotos(4);

  await pressButton('Take photo');
  expect(screen.getByText('Up to 5 photos')).toBeOnTheScreen();

  await pressButton('Save');
  await restartApp(services);
  await openRice();
  expect(countReadableThumbnails()).toBe(5);
});

it('opens photos after the app directory has moved', async () => {
  await openEditor();
  await pickPhotos(2);
  await pressButton('Save');

  services.files.moveDocumentDirectory('/updated-container/documents');
  await restartApp(services);
  await openRice();

  expect(countReadableThumbnails()).toBe(2);
});

describe('library', () => {
  it('asks only for the remaining number of photos', async () => {
    await openEditor(['a.jpg', 'b.jpg']);

    await pickPhotos(1);

    expect(services.photoLibrary.state.getState().requestedCounts).toEqual([3]);
  });

  it('does not open with five photos', async () => {
    await openEditor(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg']);

    await pickPhotos(1);

    expect(services.photoLibrary.state.getState().requestedCounts).toEqual([]);
  });

  it('adds nothing when the picker is cancelled', async () => {
    await openEditor();

    await pickPhotos(0);

    expect(screen.getByText('Photos 0 of 5')).toBeVisible();
  });

  it('reports unreadable images and adds the others', async () => {
    await openEditor();
    services.photoLibrary.state.setState({ unreadableCount: 1 });

    await pickPhotos(3);

    expect(
      screen.getByText('Could not add 1 photo. Try another.'),
    ).toBeOnTheScreen();
    expect(countReadableThumbnails()).toBe(2);
  });

  it('reports a picker failure', async () => {
    await openEditor();
    services.photoLibrary.state.setState({ isFailing: true });

    await pickPhotos(1);

    expect(
      screen.getByText('Could not open your photos. Try again.'),
    ).toBeOnTheScreen();
  });
});

describe('camera', () => {
  it('is released after a photo', async () => {
    await openEditor();

    await takePhoto();

    expect(services.camera.state.getState().sessionCount).toBe(0);
  });

  it('stays open for another attempt when the capture fails', async () => {
    await openEditor();
    services.camera.state.setState({ isCaptureFailing: true });

    await takePhoto();

    expect(
      screen.getByText('Could not take the photo. Try again.'),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Shutter' })).toBeEnabled();
  });

  it('offers the library when permission is denied', async () => {
    await openEditor();
    services.camera.state.setState({ permission: 'denied' });

    await pressButton('Take photo');
    await pickPhotos(1);

    expect(countReadableThumbnails()).toBe(1);
  });
});

describe('files', () => {
  it('moves a new photo to the private directory on save', async () => {
    await openEditor();
    await takePhoto();

    await pressButton('Save');

    expect(listAllFiles()).toEqual([
      expect.stringContaining(getPhotoDirectory(services.files)),
    ]);
  });

  it('leaves the stored photos and no other file when the editor is cancelled', async () => {
    await openEditor(['a.jpg']);
    await pressButton('Remove photo 1');
    await takePhoto();
    await pickPhotos(2);

    await discardChanges();

    expect(listAllFiles()).toEqual(['/documents/photos/a.jpg']);
  });

  it('leaves the stored photos and no other file after a failed save', async () => {
    await openEditor(['a.jpg']);
    await pressButton('Remove photo 1');
    await takePhoto();
    services.storage.state.setState({ isWriteFailing: true });

    await pressButton('Save');
    await discardChanges();

    expect(listAllFiles()).toEqual(['/documents/photos/a.jpg']);
  });

  it('saves a new photo on the attempt after a failed copy', async () => {
    await openEditor();
    await takePhoto();
    services.files.state.setState({ failingOperations: ['copyFile'] });
    await pressButton('Save');

    services.files.state.setState({ failingOperations: [] });
    await pressButton('Save');
    await openRice();

    expect(countReadableThumbnails()).toBe(1);
  });

  it('removes the temporary file of a removed photo', async () => {
    await openEditor();
    await takePhoto();

    await pressButton('Remove photo 1');

    expect(listAllFiles()).toEqual([]);
  });

  it('removes photos that the picker delivers after the editor has closed', async () => {
    await openEditor();
    const { pickPhotos: pickImmediately } = services.photoLibrary;
    services.photoLibrary.pickPhotos = maxCount =>
      new Promise(resolve =>
        setTimeout(() => resolve(pickImmediately(maxCount)), 1000),
      );
    await pickPhotos(2);

    await pressButton('Cancel');
    await advanceTime(1000);

    expect(listAllFiles()).toEqual([]);
  });

  it('deletes a removed photo on save', async () => {
    await openEditor(['a.jpg', 'b.jpg']);

    await pressButton('Remove photo 1');
    await pressButton('Save');

    expect(listAllFiles()).toEqual(['/documents/photos/b.jpg']);
  });

  it('deletes the photos with their item', async () => {
    await openEditor(['a.jpg', 'b.jpg']);

    await pressButton('Delete item');
    await pressButton('Delete');

    expect(listAllFiles()).toEqual([]);
  });

  it('shows a placeholder tile for a file that cannot be loaded', async () => {
    await openEditor(['a.jpg']);

    fireEvent(screen.getByTestId('photo-thumbnail'), 'error');

    expect(
      screen.getByRole('button', { name: 'View photo 1, missing' }),
    ).toBeVisible();
  });
});

describe('viewer', () => {
  it('opens on the tapped photo', async () => {
    await openEditor(['a.jpg', 'b.jpg']);

    await pressButton('View photo 2');

    expect(screen.getByText('Photo 2 of 2')).toBeVisible();
  });

  it('removes the photo that it shows', async () => {
    await openEditor(['a.jpg', 'b.jpg']);
    await pressButton('View photo 1');

    await pressButton('Next photo');
    await pressButton('Remove photo');
    await pressButton('Save');

    expect(listAllFiles()).toEqual(['/documents/photos/a.jpg']);
  });

  it('explains a file that cannot be loaded', async () => {
    await openEditor(['a.jpg']);
    await pressButton('View photo 1');

    fireEvent(screen.getByLabelText('Photo 1 of 1'), 'error');

    expect(screen.getByText('Photo missing')).toBeVisible();
  });

  it('closes on Android Back', async () => {
    await openEditor(['a.jpg']);
    await pressButton('View photo 1');

    await act(async () => services.lifecycle.pressBack());

    expect(screen.getByText('Edit item')).toBeVisible();
  });
});
