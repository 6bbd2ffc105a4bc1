import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { ItemDraft, StockStatus } from '@/domain/model';

/** Replaces the Inventory's current filter. */
export interface InventoryParams {
  status?: StockStatus;
  /** Shows only these items, under a removable chip with this label. */
  selection?: { label: string; itemIds: readonly string[] };
}

export type TabParamList = {
  Dashboard: undefined;
  Inventory: InventoryParams | undefined;
  Squad: undefined;
  Guides: undefined;
};

export interface ItemEditorParams {
  /** Edits this item. */
  itemId?: string;
  /** With `itemId`: clears the expiry date, so that the user enters the new one. */
  isRestocking?: boolean;
  /** Prefills a new item from this one, without its photos and expiry date. */
  templateItemId?: string;
  /** Prefills a new item. */
  initialValues?: Partial<ItemDraft>;
  /** The Scanner is the previous screen, so "Save and scan next" is offered. */
  isFromScanner?: boolean;
  /** Set by the Scanner when it returns to an open editor. */
  scannedBarcode?: string;
}

export type RootStackParamList = {
  Tour: undefined;
  TourReplay: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemEditor: ItemEditorParams | undefined;
  Scanner: { returnsToEditor?: boolean } | undefined;
  Plan: undefined;
  Settings: undefined;
  About: undefined;
  SpreadsheetImport: undefined;
  Sos: undefined;
  /** The guide list outside the tabs, for the error screens. */
  GuideList: undefined;
  Guide: { guideId: string };
  StorageError: undefined;
  RenderError: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootStackParamList>;

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
