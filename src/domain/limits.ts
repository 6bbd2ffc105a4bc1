export const MAX_ITEM_COUNT = 10_000;
export const MAX_MEMBERS_PER_TYPE = 30;
export const MAX_PHOTOS_PER_ITEM = 5;

export const MAX_NAME_LENGTH = 60;
export const MAX_UNIT_LENGTH = 20;
export const MAX_BARCODE_LENGTH = 80;
export const MAX_STORAGE_LOCATION_LENGTH = 40;
export const MAX_NOTES_LENGTH = 500;
export const MAX_MEMBER_LABEL_LENGTH = 40;

export const MAX_QUANTITY = 1_000_000;
export const MAX_KCAL_PER_UNIT = 10_000;
export const MAX_LITRES_PER_UNIT = 100;
export const MAX_REMINDER_DAYS = 90;
export const MAX_TARGET_DAYS = 1_095;
export const MIN_EXPIRY_DATE = '2000-01-01';

export const MAX_CSV_BYTES = 10 * 1024 ** 2;
export const MAX_BACKUP_JSON_BYTES = 50 * 1024 ** 2;
export const MAX_ARCHIVE_BYTES = 4 * 1024 ** 3;
