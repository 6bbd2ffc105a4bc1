import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Banner } from '@/components/Banner';
import { LinkButton } from '@/components/LinkButton';
import { useOverlays } from '@/components/overlay/useOverlays';
import { describeTotal } from '@/domain/itemForm/totalLine';
import { isAmountStale, setAmount } from '@/domain/itemForm/changes';
import {
  formatComputedAmount,
  type ItemFormValues,
} from '@/domain/itemForm/values';
import { formatUnitName } from '@/domain/units';
import { useAppState } from '@/hooks/useAppStore';
import { useToday } from '@/hooks/useToday';

import { FormTextField } from './FormTextField';
import { useFormChange } from './itemForm';
import { NutritionLabelDialog } from './NutritionLabelDialog';
import { StapleDetails } from './StapleDetails';

/** Calories per unit for food, litres per unit for water, and nothing for other categories. */
export function AmountField() {
  const today = useToday();
  const overlays = useOverlays();
  const applyChange = useFormChange();
  const squad = useAppState(state => state.squad);
  const { control } = useFormContext<ItemFormValues>();
  const values = useWatch({ control }) as ItemFormValues;
  const isFood = values.category === 'food';
  const suffix = isFood ? 'kcal' : 'L';
  const unitName = formatUnitName(values.unit);

  function changeAmount(amount: string): void {
    applyChange(current => setAmount(current, amount));
  }

  async function readNutritionLabel(): Promise<void> {
    const kcal = await overlays.open<number>(close => (
      <NutritionLabelDialog unit={values.unit} onClose={close} />
    ));
    if (kcal !== null) {
      changeAmount(formatComputedAmount(kcal));
    }
  }

  if (!isFood && values.category !== 'water') {
    return null;
  }
  return (
    <>
      {values.staple && (
        <StapleDetails staple={values.staple} unit={values.unit} />
      )}
      <FormTextField
        name="amountPerUnit"
        label={`${isFood ? 'Calories' : 'Litres'} per ${unitName}`}
        keyboardType="decimal-pad"
        suffix={suffix}
        hint={describeTotal(values, squad, today)}
        onChangeText={changeAmount}
        control={
          isFood && (
            <LinkButton
              label="From label"
              onPress={readNutritionLabel}
              style={styles.link}
            />
          )
        }
      />
      {isAmountStale(values) && (
        <Banner
          icon="help-circle-outline"
          message={`${values.amountPerUnit} ${suffix} was per ${formatUnitName(values.amountBasis.unit)}. Is it the same per ${unitName}? If not, type the new figure.`}
          action={{
            label: 'Keep it',
            onPress: () => changeAmount(values.amountPerUnit),
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  link: { paddingLeft: 2, paddingRight: 14 },
});
