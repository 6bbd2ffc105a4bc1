import type { Guide } from '@/domain/guide';

import { CDC, FEMA } from '../issuingBodies';

export const radiation: Guide = {
  id: 'radiation',
  group: 'survival',
  title: 'Radiation',
  summary: 'Get inside, stay inside, stay tuned',
  icon: 'nuclear-outline',
  keywords: [
    'nuclear',
    'nuclear attack',
    'nuclear explosion',
    'nuke',
    'fallout',
    'radioactive',
    'dirty bomb',
    'atomic bomb',
    'reactor',
    'meltdown',
    'potassium iodide',
    'iodine tablets',
    'decontamination',
  ],
  sources: [FEMA, CDC],
  body: `
## Do this now

1. **Get inside.** Fallout starts to land about 10 minutes after a blast. Choose a brick or concrete building if you can.
2. **Go to the basement** or the middle of the building.
3. **Stay inside for at least 24 hours,** unless officials tell you otherwise.
4. **Stay tuned** for instructions. Keep a radio in your [go-bag](guide:go-bag).

## If you were outside

1. **Take off your outer clothes.** This removes up to 90% of the contamination.
2. **Seal them in a bag.**
3. **Wash gently.**

## Food and medicine

- Food in sealed packaging is safe to eat.
- Take potassium iodide only when officials say to. It protects only the thyroid, and only from radioactive iodine.

## Do not

- Do not look at the flash.
- Do not shelter in a car.
- Do not scrub your skin or use hair conditioner.
- Do not take table salt in place of potassium iodide.
`,
};
