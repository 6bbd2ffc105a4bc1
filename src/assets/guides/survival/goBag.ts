import type { Guide } from '@/domain/guide';

import { FEMA } from '../issuingBodies';

export const goBag: Guide = {
  id: 'go-bag',
  group: 'survival',
  title: 'Go-bag',
  summary: 'What to pack before you need it',
  icon: 'bag-handle-outline',
  keywords: [
    'gobag',
    'grab bag',
    'bug out bag',
    'emergency kit',
    'survival kit',
    '72 hour kit',
    'first aid kit',
    'evacuate',
    'evacuation',
    'packing list',
    'checklist',
    'what to pack',
    'supplies',
    'what should I pack',
  ],
  sources: [FEMA],
  body: `
Pack for **3 days** away from home. At home, keep enough for **2 weeks.** Keep a smaller 24-hour kit in the car and at work.

## Water and food

- 3.8 L (1 US gallon) of water for each person, for each day. See [Water storage](guide:water-storage).
- Food that keeps, and extra water if it needs any
- A can opener

## Health

- Your medicines
- A first-aid kit
- N95 masks
- Wipes and rubbish (garbage) bags, for [sanitation](guide:sanitation)

## Light and contact

- A torch (flashlight) and spare batteries
- A battery or wind-up radio
- A phone charger
- A whistle, for [signalling](guide:signalling)

## Tools

- Cash
- Local maps
- A spanner (wrench)
- Plastic sheeting and tape

## Do not

- Do not pack ipecac. Making someone vomit is no treatment for [poisoning](guide:poisoning).
- Do not pack a suction kit for [snake bites](guide:snake-bite).
`,
};
