import { useFormContext } from 'react-hook-form';

import { IconButton } from '@/components/IconButton';
import { useOverlays } from '@/components/overlay/useOverlays';
import { setUnit } from '@/domain/itemForm/changes';
import type { ItemFormValues } from '@/domain/itemForm/values';

import { useFieldWidth } from './FieldRow';
import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';
import { UnitSheet } from './UnitSheet';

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
    const { category, unit: selectedUnit } = getValues();
    const unit = await overlays.open<string>(close => (
      <UnitSheet
        category={category}
        selectedUnit={selectedUnit}
        onClose={close}
      />
    ));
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
