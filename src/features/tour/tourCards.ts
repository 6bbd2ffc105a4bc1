import type { ComponentType } from 'react';

import { DashboardDemo } from './components/DashboardDemo';
import { GuidesDemo } from './components/GuidesDemo';
import { InventoryDemo } from './components/InventoryDemo';
import { SosDemo } from './components/SosDemo';
import { SquadDemo } from './components/SquadDemo';

export interface TourCard {
  featureName: string;
  title: string;
  description: string;
  hint: string;
  /** `isActive` is true while its card is the selected page. */
  Demo: ComponentType<{ isActive: boolean }>;
}

export const TOUR_CARDS: readonly TourCard[] = [
  {
    featureName: 'Dashboard',
    title: 'Know how long you’d last',
    description:
      'See how many days your food and water will last. It all works offline and stays on this phone.',
    hint: 'Try it: add water and watch the days grow',
    Demo: DashboardDemo,
  },
  {
    featureName: 'Inventory',
    title: 'Use it before it expires',
    description:
      'Scan or type in your food, water, medicine, ammunition and fuel. Get an alert before anything expires.',
    hint: 'Try it: tap − to use one',
    Demo: InventoryDemo,
  },
  {
    featureName: 'Squad',
    title: 'Count everyone in',
    description:
      'Tell Stockdays who you provide for. It works out the calories and water you need each day.',
    hint: 'Try it: tap + and watch the days change',
    Demo: SquadDemo,
  },
  {
    featureName: 'SOS',
    title: 'Signal for help',
    description:
      'Tap SOS on the Dashboard to repeat the signal with your flashlight and vibration until you stop it.',
    hint: 'Try it: the flashlight stays off here',
    Demo: SosDemo,
  },
  {
    featureName: 'Guides',
    title: 'Know what to do',
    description:
      'Short first-aid and survival steps are built in, so they open with no signal.',
    hint: 'Try it: type “burn” or “not breathing”',
    Demo: GuidesDemo,
  },
];
