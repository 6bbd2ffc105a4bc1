import type { DecimalSeparator } from '../decimal';
import { memoize } from '../memoize';
import type { Category, ItemDraft } from '../model';
import { createRecordValidator } from '../recordValidator';
import { isMissingSupplyData } from '../survivalEstimate';
import { findMeasure, getLitresInUnit, toSingularUnit } from '../units';
import { itemDraftSchema } from '../validation';
import { splitAmount } from './amounts';
import {
  readBarcodeCell,
  readDateCell,
  readNumberCell,
  type CellResult,
  type NumberField,
} from './cellReaders';
import type { SourceRow } from './sourceRows';
import type { CsvField, DateOrder, RowNotice } from './types';

export interface RowFormat {
  decimalSeparator: DecimalSeparator | null;
  dateOrder: DateOrder | null;
  /** The unit in a heading such as `Quantity (kg)`, or ''. */
  headingUnit: string;
  defaultReminderDays: number;
}

export type RowResult =
  | { status: 'accepted'; draft: ItemDraft; notices: RowNotice[] }
  | { status: 'rejected'; errors: string[] }
  | { status: 'pending' };

/** The replacement character, or UTF-8 that was decoded as Windows-1252. */
const GARBLED_TEXT_PATTERN = /\ufffd|[ÃÂ][\u0080-\u00bf]|â€/;
const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const TEXT_FIELDS = ['name', 'unit', 'storageLocation', 'notes'] as const;
/** An imperial gallon is 1.2 US gallons, which is not a conflict. */
const VOLUME_TOLERANCE = 0.25;

function isSameUnit(first: string, second: string): boolean {
  const measure = findMeasure(first);
  return measure
    ? measure === findMeasure(second)
    : toSingularUnit(first.toLowerCase()) ===
        toSingularUnit(second.toLowerCase());
}

/** The unit comes from its own cell, then the quantity cell, then the heading. */
function readUnit(
  { quantity, unit }: SourceRow['texts'],
  headingUnit: string,
): CellResult<string> {
  const quantityUnit = splitAmount(quantity).unit;
  if (quantityUnit === '') {
    return { value: unit || headingUnit };
  }
  if (unit === '') {
    return { value: quantityUnit, noticeKinds: ['unitInQuantity'] };
  }
  return isSameUnit(quantityUnit, unit)
    ? { value: unit }
    : { error: `Quantity “${quantity}” names another unit than the Unit cell` };
}

/** Fills in the litres of water that is measured by volume, and lists doubts. */
function completeSupplyData(
  draft: ItemDraft,
  litresText: string,
): { draft: ItemDraft; notices: RowNotice[] } {
  const { category, name, unit, kcalPerUnit, litresPerUnit } = draft;
  const litresInUnit = category === 'water' ? getLitresInUnit(unit) : null;
  if (litresInUnit !== null && litresText === '') {
    return {
      draft: { ...draft, litresPerUnit: litresInUnit },
      notices: [{ kind: 'litresFromUnit', text: unit }],
    };
  }

  const notices: RowNotice[] = [];
  if (isMissingSupplyData(draft)) {
    notices.push({ kind: 'missingSupplyData', text: name });
  }
  if (
    litresInUnit !== null &&
    litresPerUnit !== null &&
    Math.abs(litresPerUnit / litresInUnit - 1) > VOLUME_TOLERANCE
  ) {
    notices.push({ kind: 'volumeConflict', text: litresText });
  }
  if (
    (category !== 'food' && kcalPerUnit) ||
    (category !== 'water' && litresPerUnit)
  ) {
    notices.push({ kind: 'unusedSupplyData', text: name });
  }
  return { draft, notices };
}

function isCompleteDraft(draft: Partial<ItemDraft>): draft is ItemDraft {
  return !Object.values<unknown>(draft).includes(undefined);
}

/** Returns a function that converts one row. `category` is null while unanswered. */
export function createRowReader(
  format: RowFormat,
): (row: SourceRow, category: Category | null) => RowResult {
  const validateDraft = createRecordValidator(itemDraftSchema);
  const readDate = memoize((text: string) =>
    readDateCell(text, format.dateOrder),
  );
  const createNumberReader = (field: NumberField) =>
    memoize((text: string) =>
      readNumberCell(field, text, format.decimalSeparator),
    );
  const readQuantity = createNumberReader('quantity');
  const readKcal = createNumberReader('kcalPerUnit');
  const readLitres = createNumberReader('litresPerUnit');
  const readReminder = createNumberReader('reminderDays');

  return ({ texts, barcodeCell, absorbingCell }, category) => {
    const errors: string[] = [];
    const notices: RowNotice[] = absorbingCell
      ? [{ kind: 'absorbedRows', text: absorbingCell }]
      : [];

    function getValue<Value>(
      field: CsvField,
      { value, error, noticeKinds }: CellResult<Value>,
    ): Value | undefined {
      if (error) {
        errors.push(error);
      }
      noticeKinds?.forEach(kind => notices.push({ kind, text: texts[field] }));
      return value;
    }

    const quantity = getValue('quantity', readQuantity(texts.quantity));
    const reminder = getValue('reminderDays', readReminder(texts.reminderDays));
    const draft: Partial<ItemDraft> = {
      name: texts.name,
      category: category ?? undefined,
      quantity: quantity ?? undefined,
      unit: getValue('quantity', readUnit(texts, format.headingUnit)),
      kcalPerUnit: getValue('kcalPerUnit', readKcal(texts.kcalPerUnit)),
      litresPerUnit: getValue('litresPerUnit', readLitres(texts.litresPerUnit)),
      barcode: getValue('barcode', readBarcodeCell(barcodeCell)),
      expiryDate: getValue('expiryDate', readDate(texts.expiryDate)),
      reminderDays: reminder === null ? format.defaultReminderDays : reminder,
      storageLocation: texts.storageLocation || null,
      notes: texts.notes,
    };
    if (quantity === null) {
      errors.push('Quantity is required');
    }
    for (const { value, message } of validateDraft(draft)) {
      // An undefined field already has an error, or awaits an answer.
      if (value !== undefined) {
        errors.push(message);
      }
    }

    const nonAsciiTexts = TEXT_FIELDS.map(field => texts[field]).filter(text =>
      NON_ASCII_PATTERN.test(text),
    );
    if (nonAsciiTexts.some(text => GARBLED_TEXT_PATTERN.test(text))) {
      errors.push('Some letters are unreadable. Save the file as CSV UTF-8');
    } else if (nonAsciiTexts[0]) {
      notices.push({ kind: 'nonAsciiText', text: nonAsciiTexts[0] });
    }

    if (errors.length > 0) {
      return { status: 'rejected', errors };
    }
    if (!isCompleteDraft(draft)) {
      return { status: 'pending' };
    }
    const completed = completeSupplyData(draft, texts.litresPerUnit);
    return {
      status: 'accepted',
      draft: completed.draft,
      notices: notices.concat(completed.notices),
    };
  };
}
