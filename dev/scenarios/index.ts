import { strToU8 } from 'fflate';

import { toIsoDate } from '@/domain/isoDate';
import type { Item } from '@/domain/model';
import { getPhotoPath } from '@/store/photoFiles';

import { createFamilyOfFour } from '../../test/factories';
import { seedStorage } from '../../test/seedStorage';
import type { FakeServices } from '../fakes';
import { SAMPLE_PHOTOS } from '../pictures/samplePictures';
import { generateItems } from './generateItems';
import { createHouseholdItems } from './householdItems';

const DEFAULT_LARGE_ITEM_COUNT = 5000;
const ITEM_ID_WITH_PHOTOS = 'food-1';

type Scenario = (services: FakeServices, parameters: URLSearchParams) => void;

function seedHousehold(services: FakeServices, items: Item[]): void {
  seedStorage(services.storage, { squad: createFamilyOfFour(), items });
  services.location.state.setState({ permission: 'precise' });
  services.camera.state.setState({ permission: 'granted' });
}

function attachPhotos({ files }: FakeServices, item: Item): Item {
  files.writeBytes(
    getPhotoPath(files, 'label.jpg'),
    strToU8(SAMPLE_PHOTOS.label),
  );
  files.writeBytes(getPhotoPath(files, 'lid.jpg'), strToU8(SAMPLE_PHOTOS.lid));
  return { ...item, photoUris: ['label.jpg', 'lid.jpg'] };
}

const applyHousehold: Scenario = services => {
  const items = createHouseholdItems(toIsoDate(new Date()));
  seedHousehold(
    services,
    items.map(item =>
      item.id === ITEM_ID_WITH_PHOTOS ? attachPhotos(services, item) : item,
    ),
  );
};

export const SCENARIOS: Record<string, Scenario> = {
  'fresh-install': services => {
    services.notifications.state.setState({ permission: 'undetermined' });
  },
  empty: services => seedStorage(services.storage, {}),
  household: applyHousehold,
  'large-inventory': (services, parameters) => {
    const itemCount = Number(
      parameters.get('itemCount') ?? DEFAULT_LARGE_ITEM_COUNT,
    );
    seedHousehold(services, generateItems(itemCount, toIsoDate(new Date())));
  },
  'storage-error': (services, parameters) => {
    applyHousehold(services, parameters);
    services.storage.state.setState({ isReadFailing: true });
  },
};
