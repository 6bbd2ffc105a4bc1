import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ButtonRow } from '@/components/ButtonRow';
import { Chip } from '@/components/Chip';
import { Dialog } from '@/components/overlay/Dialog';
import { TextField } from '@/components/TextField';
import type { EnergyUnit } from '@/domain/energy';
import { formatNumber } from '@/domain/formatting';
import {
  calculateKcalFromLabel,
  type NutritionLabel,
} from '@/domain/itemForm/nutritionLabel';
import { EMPTY_PACKAGE_SIZE, parseNumberField } from '@/domain/itemForm/values';
import { findMeasure, formatUnitName } from '@/domain/units';
import { spacing } from '@/theme';

import { MeasuredField } from './MeasuredField';

const ENERGY_UNITS: EnergyUnit[] = ['kcal', 'kJ'];
const PACKAGE_UNITS = ['g', 'mL', 'kg', 'L'];

const EMPTY_LABEL: NutritionLabel = {
  basis: 'per100',
  energy: '',
  energyUnit: 'kcal',
  packageSize: EMPTY_PACKAGE_SIZE,
  servingCount: '',
};

function getNumberError(text: string): string | undefined {
  return Number.isNaN(parseNumberField(text)) ? 'Enter a number' : undefined;
}

interface NutritionLabelDialogProps {
  unit: string;
  onClose(kcalPerUnit: number | null): void;
}

export function NutritionLabelDialog({
  unit,
  onClose,
}: NutritionLabelDialogProps) {
  const [label, setLabel] = useState(EMPTY_LABEL);
  const updateLabel = (change: Partial<NutritionLabel>): void =>
    setLabel({ ...label, ...change });
  const kcal = calculateKcalFromLabel(label, unit);
  const unitName = formatUnitName(unit);
  const measure = findMeasure(unit);
  const isPerServing = label.basis === 'perServing';
  const isVolume =
    (measure ?? findMeasure(label.packageSize.unit))?.dimension === 'volume';
  const referenceAmount = isVolume ? '100 mL' : '100 g';

  return (
    <Dialog icon="nutrition-outline" title="From label">
      <View style={styles.fields}>
        <View style={styles.bases}>
          <Chip
            label={`Per ${referenceAmount}`}
            isSelected={!isPerServing}
            onPress={() => updateLabel({ basis: 'per100' })}
          />
          <Chip
            label="Per serving"
            isSelected={isPerServing}
            onPress={() => updateLabel({ basis: 'perServing' })}
          />
        </View>
        <MeasuredField
          label={`Energy per ${isPerServing ? 'serving' : referenceAmount}`}
          error={getNumberError(label.energy)}
          units={ENERGY_UNITS}
          measurement={{ text: label.energy, unit: label.energyUnit }}
          onMeasurementChange={energy =>
            updateLabel({ energy: energy.text, energyUnit: energy.unit })
          }
        />
        {isPerServing && (
          <TextField
            label={`Servings per ${unitName}`}
            keyboardType="decimal-pad"
            error={getNumberError(label.servingCount)}
            value={label.servingCount}
            onChangeText={servingCount => updateLabel({ servingCount })}
          />
        )}
        {!isPerServing && !measure && (
          <MeasuredField
            label={`Size of one ${unitName}`}
            error={getNumberError(label.packageSize.text)}
            units={PACKAGE_UNITS}
            measurement={label.packageSize}
            onMeasurementChange={packageSize => updateLabel({ packageSize })}
          />
        )}
        <AppText
          aria-live="polite"
          variant="figure"
          color={kcal === null ? 'textMuted' : 'primary'}
          align="center"
        >
          {`${kcal === null ? '—' : formatNumber(kcal, 1)} kcal per ${unitName}`}
        </AppText>
      </View>
      <ButtonRow>
        <Button
          variant="secondary"
          label="Cancel"
          onPress={() => onClose(null)}
        />
        <Button
          label="Use this"
          isDisabled={kcal === null}
          onPress={() => onClose(kcal)}
        />
      </ButtonRow>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.sm, marginTop: -spacing.sm },
  bases: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
  },
});
