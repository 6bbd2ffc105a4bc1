import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChipGroup } from '@/components/ChipGroup';
import { TextField, type TextFieldProps } from '@/components/TextField';

interface Measurement<Unit> {
  text: string;
  unit: Unit;
}

interface MeasuredFieldProps<Unit> extends Pick<
  TextFieldProps,
  'ref' | 'label' | 'error'
> {
  units: readonly Unit[];
  measurement: Measurement<Unit>;
  onMeasurementChange(measurement: Measurement<Unit>): void;
}

/** A number with chips for its unit. */
export function MeasuredField<Unit extends string>({
  units,
  measurement,
  onMeasurementChange,
  ...fieldProps
}: MeasuredFieldProps<Unit>) {
  return (
    <View>
      <TextField
        {...fieldProps}
        keyboardType="decimal-pad"
        suffix={measurement.unit}
        value={measurement.text}
        onChangeText={text => onMeasurementChange({ ...measurement, text })}
      />
      <ChipGroup>
        {units.map(unit => (
          <Chip
            key={unit}
            label={unit}
            isSelected={unit === measurement.unit}
            onPress={() => onMeasurementChange({ ...measurement, unit })}
          />
        ))}
      </ChipGroup>
    </View>
  );
}
