import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import type { ItemFormValues } from '@/domain/itemForm/values';
import { suggestStorageLocations } from '@/domain/storageLocations';
import { spacing } from '@/theme';

import { useStorageLocations } from '../hooks/useStorageLocations';
import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';

export function LocationField() {
  const applyChange = useFormChange();
  const text = useWatch<ItemFormValues, 'storageLocation'>({
    name: 'storageLocation',
  });
  const suggestions = suggestStorageLocations(useStorageLocations(), text);

  return (
    <View>
      <FormTextField
        name="storageLocation"
        label="Storage location"
        placeholder="e.g. pantry, garage, go-bag"
      />
      {suggestions.length > 0 && (
        <View style={styles.suggestions}>
          <ChipRow>
            {suggestions.map(storageLocation => (
              <Chip
                key={storageLocation}
                label={storageLocation}
                onPress={() =>
                  applyChange(values => ({ ...values, storageLocation }))
                }
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  suggestions: { marginTop: spacing.xs, marginBottom: -spacing.xs },
});
