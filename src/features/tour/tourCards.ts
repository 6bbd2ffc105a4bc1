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
    title: 'See how long it lasts',
    description:
      'Know how many days of food and water you have. It all works offline and stays on this phone.',
    hint: 'Try it: add water and watch the days',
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
      'One tap on the Dashboard repeats SOS with your flashlight and vibration until you stop it.',
    hint: 'Try it: the flashlight stays off here',
    Demo: SosDemo,
  },
  {
    featureName: 'Guides',
    title: 'Know what to do',
    description:
      'Short, clear steps for first aid and survival are built in, so they open even with no signal.',
    hint: 'Try it: type “burn” or “not breathing”',
    Demo: GuidesDemo,
  },
];
