import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { STAPLES } from '@/assets/staples';
import { Chip } from '@/components/Chip';
import { ChipRow } from '@/components/ChipRow';
import { selectEarlierItem, selectStaple } from '@/domain/itemForm/changes';
import {
  buildNameIndex,
  suggestNames,
  type NameIndex,
  type NameSuggestion,
} from '@/domain/itemForm/nameSuggestions';
import { useAppStore } from '@/hooks/useAppStore';

import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';

export function NameField({ autoFocus }: { autoFocus: boolean }) {
  const store = useAppStore();
  const applyChange = useFormChange();
  const nameIndex = useRef<NameIndex>(null);
  const [suggestions, setSuggestions] = useState<NameSuggestion[]>([]);

  function handleNameChange(name: string): void {
    // Built on the first keystroke, so that opening the editor does not visit every item.
    nameIndex.current ??= buildNameIndex(store.getState().items, STAPLES);
    applyChange(values => ({ ...values, name }));
    setSuggestions(suggestNames(nameIndex.current, name));
  }

  function selectSuggestion(suggestion: NameSuggestion): void {
    setSuggestions([]);
    applyChange(values =>
      'item' in suggestion
        ? selectEarlierItem(values, suggestion.item)
        : selectStaple(values, suggestion.staple),
    );
  }

  return (
    <View style={styles.field}>
      <FormTextField
        name="name"
        label="Name"
        placeholder="e.g. rice, water, bandages"
        autoCorrect={false}
        autoFocus={autoFocus}
        onChangeText={handleNameChange}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((suggestion, index) => (
            <Chip
              key={index}
              label={suggestion.name}
              trailingIcon={
                'item' in suggestion ? 'time-outline' : 'nutrition-outline'
              }
              onPress={() => selectSuggestion(suggestion)}
            />
          ))}
        </ChipRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 2 },
});
