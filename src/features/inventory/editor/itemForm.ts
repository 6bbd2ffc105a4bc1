import { yupResolver } from '@hookform/resolvers/yup';
import {
  useFormContext,
  type FieldErrors,
  type Resolver,
  type ResolverOptions,
} from 'react-hook-form';

import { isAmountStale, needsPackageSize } from '@/domain/itemForm/changes';
import {
  parseNumberField,
  toDraft,
  type ItemFormValues,
} from '@/domain/itemForm/values';
import type { ItemDraft } from '@/domain/model';
import { itemDraftSchema } from '@/domain/validation';

const resolveDraft = yupResolver(itemDraftSchema, {
  strict: true,
  abortEarly: false,
});
const DRAFT_OPTIONS: ResolverOptions<ItemDraft> = {
  fields: {},
  shouldUseNativeValidation: false,
};

/** Converts the typed text to a draft, and applies the shared item rules to it. */
export const resolveItemForm: Resolver<
  ItemFormValues,
  unknown,
  ItemDraft
> = async values => {
  const draft = toDraft(values);
  const result = await resolveDraft(draft, undefined, DRAFT_OPTIONS);
  const { kcalPerUnit, litresPerUnit, ...otherErrors } =
    result.errors as FieldErrors<ItemDraft>;
  const errors: FieldErrors<ItemFormValues> = otherErrors;

  if (isAmountStale(values)) {
    errors.amountPerUnit = {
      type: 'stale',
      message: 'Confirm this figure or type a new one',
    };
  } else if (kcalPerUnit ?? litresPerUnit) {
    errors.amountPerUnit = kcalPerUnit ?? litresPerUnit;
  }
  if (
    needsPackageSize(values) &&
    Number.isNaN(parseNumberField(values.packageSize.text))
  ) {
    errors.packageSize = { type: 'number', message: 'Weight must be a number' };
  }
  if (values.isExpiryPending) {
    errors.expiryDate = {
      type: 'pending',
      message: 'Set the new expiry date, or choose None',
    };
  }
  return Object.keys(errors).length > 0
    ? { values: {}, errors }
    : { values: draft, errors: {} };
};

type FormChange = (values: ItemFormValues) => ItemFormValues;

/** Returns a function that applies an edit which affects several fields. */
export function useFormChange(): (change: FormChange) => void {
  const { getValues, setValue, trigger, formState } =
    useFormContext<ItemFormValues>();
  const { isSubmitted } = formState;

  return change => {
    const current = getValues();
    const next = change(current);
    for (const field of Object.keys(next) as (keyof ItemFormValues)[]) {
      if (next[field] !== current[field]) {
        setValue(field, next[field], { shouldDirty: true });
      }
    }
    if (isSubmitted) {
      void trigger();
    }
  };
}
