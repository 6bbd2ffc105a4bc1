import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { formatKcal } from '@/domain/formatting';
import { needsPackageSize, setPackageSize } from '@/domain/itemForm/changes';
import type { ItemFormValues } from '@/domain/itemForm/values';
import type { Staple } from '@/domain/staple';
import { formatUnitName } from '@/domain/units';

import { useFormChange } from './itemForm';
import { MeasuredField } from './MeasuredField';

const WEIGHT_UNITS = ['g', 'kg', 'oz', 'lb'];

/** The source of a staple's calories, and the package weight when the unit is not a weight. */
export function StapleDetails({
  staple,
  unit,
}: {
  staple: Staple;
  unit: string;
}) {
  const applyChange = useFormChange();
  const { field, fieldState } = useController<ItemFormValues, 'packageSize'>({
    name: 'packageSize',
  });
  const source = `${staple.name}: ${formatKcal(staple.kcalPer100g)} per 100 g${staple.isDrained ? ' drained' : ''} (USDA)`;

  return (
    <View>
      {needsPackageSize({ staple, unit }) && (
        <MeasuredField
          ref={field.ref}
          label={`${staple.isDrained ? 'Drained weight' : 'Weight'} per ${formatUnitName(unit)}`}
          error={fieldState.error?.message}
          units={WEIGHT_UNITS}
          measurement={field.value}
          onMeasurementChange={packageSize =>
            applyChange(values => setPackageSize(values, packageSize))
          }
        />
      )}
      <AppText variant="caption" color="textMuted">
        {source}
      </AppText>
    </View>
  );
}
