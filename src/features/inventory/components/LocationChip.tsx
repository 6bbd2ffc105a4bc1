import { Chip } from '@/components/Chip';
import { useOverlays } from '@/components/overlay/useOverlays';

import { useStorageLocations } from '../hooks/useStorageLocations';

const ANY_LOCATION = { value: '', title: 'Any location' };

interface LocationChipProps {
  location: string | null;
  onChange(location: string | null): void;
}

export function LocationChip({ location, onChange }: LocationChipProps) {
  const overlays = useOverlays();
  const locations = useStorageLocations();

  async function chooseLocation(): Promise<void> {
    const choice = await overlays.choose({
      title: 'Storage location',
      choices: [
        ANY_LOCATION,
        ...locations.map(name => ({ value: name, title: name })),
      ],
      selectedValue: location ?? ANY_LOCATION.value,
    });
    if (choice !== null) {
      onChange(choice === ANY_LOCATION.value ? null : choice);
    }
  }

  if (locations.length === 0 && location === null) {
    return null;
  }
  return (
    <Chip
      label={location ?? ANY_LOCATION.title}
      isSelected={location !== null}
      trailingIcon="chevron-down"
      onPress={chooseLocation}
    />
  );
}
