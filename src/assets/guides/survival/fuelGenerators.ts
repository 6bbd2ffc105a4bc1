import type { Guide } from '@/domain/guide';

import { FEMA } from '../issuingBodies';

export const fuelGenerators: Guide = {
  id: 'fuel-generators',
  group: 'survival',
  title: 'Fuel and generators',
  summary: 'Run and store them safely',
  icon: 'battery-charging-outline',
  keywords: [
    'petrol',
    'gasoline',
    'gas can',
    'diesel',
    'propane',
    'kerosene',
    'paraffin',
    'fuel storage',
    'store fuel',
    'refuel',
    'backup power',
    'backfeed',
    'extension cord',
    'extension lead',
    'power outage',
    'power cut',
  ],
  sources: [FEMA],
  body: `
> **Generator fumes kill, and you cannot smell them.** If anyone has a headache or feels dizzy or nauseous, get outside. See [Carbon monoxide](guide:carbon-monoxide).

## Run a generator

1. **Set it up outdoors,** at least 6 m (20 ft) from the house.
2. **Point the exhaust away** from the house.
3. **Keep it dry.**
4. **Plug appliances into it** with cords rated for outdoor use.
5. **Switch it off and let it cool** before you refuel.

## Store fuel

- Use containers approved for fuel, and keep them outside the home.
- Keep them far from pilot lights and other flames. Fuel vapour sinks, and can creep along the floor to a distant flame.
- Check your local rules on how much you may keep.

## Do not

- Do not run a generator indoors or in a garage, even with the door open.
- Do not plug a generator into a wall socket. It sends power back into the lines.
- Do not keep fuel in glass.
`,
};
