/** A bundled shelf-stable food with its energy value. */
export interface Staple {
  name: string;
  /** Other search terms, such as the UK or US name. */
  synonyms: readonly string[];
  kcalPer100g: number;
  /** True when `kcalPer100g` applies to the drained weight. */
  isDrained: boolean;
  /** The food's id in the USDA database. Leading zeros are significant. */
  ndbNumber: string;
}
