import { useFormContext } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { useOverlays } from '@/components/overlay/useOverlays';
import { setUnit } from '@/domain/itemForm/changes';
import type { ItemFormValues } from '@/domain/itemForm/values';
import { SUGGESTED_UNITS } from '@/domain/units';

import { useFieldWidth } from './FieldRow';
import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';

const CONTROL_WIDTH = 70;
const TEXT_WIDTH = 60;

export function UnitField() {
  const overlays = useOverlays();
  const applyChange = useFormChange();
  const { getValues } = useFormContext<ItemFormValues>();
  const width = useFieldWidth(CONTROL_WIDTH, TEXT_WIDTH);

  function changeUnit(unit: string): void {
    applyChange(values => setUnit(values, unit));
  }

  async function chooseUnit(): Promise<void> {
    const { category, unit: selectedValue } = getValues();
    const choices = SUGGESTED_UNITS[category].map(value => ({
      value,
      title: value === 'gal' ? 'gal (US)' : value,
    }));
    const unit = await overlays.choose({
      title: 'Unit',
      choices,
      selectedValue,
    });
    if (unit !== null) {
      changeUnit(unit);
    }
  }

  return (
    <FormTextField
      name="unit"
      label="Unit"
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      onChangeText={changeUnit}
      control={
        <IconButton
          icon="chevron-down"
          size={20}
          color="textMuted"
          label="Choose a unit"
          onPress={chooseUnit}
        />
      }
      style={width}
    />
  );
}
