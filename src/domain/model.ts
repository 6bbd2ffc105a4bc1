export const SCHEMA_VERSION = 1;

/** A local calendar date as `yyyy-MM-dd`. String order equals date order. */
export type IsoDate = string;

/** An instant in the format of `Date.prototype.toISOString`. */
export type IsoTimestamp = string;

export const MEMBER_TYPES = [
  'adultMale',
  'adultFemale',
  'child',
  'toddler',
] as const;
export type MemberType = (typeof MEMBER_TYPES)[number];

export interface SquadMember {
  id: string;
  type: MemberType;
  label: string | null;
  createdAt: IsoTimestamp;
}

export const CATEGORIES = [
  'food',
  'water',
  'medicine',
  'ammunition',
  'fuel',
] as const;
export type Category = (typeof CATEGORIES)[number];

/** The fields of an item that a user types or imports. */
export interface ItemDraft {
  name: string;
  category: Category;
  quantity: number;
  unit: string;
  kcalPerUnit: number | null;
  litresPerUnit: number | null;
  barcode: string | null;
  expiryDate: IsoDate | null;
  reminderDays: number;
  storageLocation: string | null;
  notes: string;
}

export interface Item extends ItemDraft {
  id: string;
  notificationIds: string[];
  /** File names inside the photo directory, whose absolute path can change. */
  photoUris: string[];
  createdAt: IsoTimestamp;
  updatedAt: IsoTimestamp;
}

export type DatedItem = Item & { expiryDate: IsoDate };

export type ExpiryStatus = 'ok' | 'soon' | 'expired';

/** What an item's badge shows. */
export type StockStatus = ExpiryStatus | 'usedUp';

export interface LocationFix {
  latitude: number;
  longitude: number;
  altitudeM: number | null;
  accuracyM: number;
  timestamp: IsoTimestamp;
}

export const COORDINATE_FORMATS = ['decimal', 'dms', 'utm', 'mgrs'] as const;
export type CoordinateFormat = (typeof COORDINATE_FORMATS)[number];

export interface Settings {
  schemaVersion: number;
  tourCompleted: boolean;
  defaultReminderDays: number;
  targetDays: number;
  coordinateFormat: CoordinateFormat;
  lastBackupAt: IsoTimestamp | null;
}

export const DEFAULT_SETTINGS: Settings = {
  schemaVersion: SCHEMA_VERSION,
  tourCompleted: false,
  defaultReminderDays: 30,
  targetDays: 14,
  coordinateFormat: 'decimal',
  lastBackupAt: null,
};

export type SortOrder = 'expiry' | 'name' | 'newest';

/** State of this installation. It is stored, and excluded from backups. */
export interface DeviceState {
  sortOrder: SortOrder;
  hasOfferedAlertSettings: boolean;
  hasOfferedFlashlight: boolean;
  hasRequestedNotifications: boolean;
  hasRequestedLocation: boolean;
  /** Time of the first item or squad change that no backup contains. */
  firstChangeSinceBackupAt: IsoTimestamp | null;
  backupReminderDismissedAt: IsoTimestamp | null;
}

export const DEFAULT_DEVICE_STATE: DeviceState = {
  sortOrder: 'expiry',
  hasOfferedAlertSettings: false,
  hasOfferedFlashlight: false,
  hasRequestedNotifications: false,
  hasRequestedLocation: false,
  firstChangeSinceBackupAt: null,
  backupReminderDismissedAt: null,
};

/** The data that a backup carries. */
export interface HouseholdData {
  squad: readonly SquadMember[];
  items: readonly Item[];
  settings: Settings;
}
