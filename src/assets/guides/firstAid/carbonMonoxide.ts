import type { Guide } from '@/domain/guide';

import { EPA, FEMA } from '../issuingBodies';

export const carbonMonoxide: Guide = {
  id: 'carbon-monoxide',
  group: 'firstAid',
  title: 'Carbon monoxide',
  summary: 'Headache and dizziness indoors',
  icon: 'cloud-outline',
  keywords: [
    'co',
    'co alarm',
    'co poisoning',
    'detector',
    'fumes',
    'exhaust',
    'gas poisoning',
    'heater',
    'boiler',
    'furnace',
    'stove',
    'charcoal',
    'barbecue',
    'grill',
    'headache',
    'dizzy',
    'dizziness',
    'nausea',
    'generator in garage',
    'generator fumes',
  ],
  sources: [EPA, FEMA],
  body: `
> **Call emergency services from outside** if the alarm sounds, or people have headache, dizziness, nausea, weakness or confusion with no fever.

## Do this now

1. **Get everyone out into fresh air.** You cannot see or smell this gas.
2. **Call once you are outside,** and stay out.
3. **If someone does not respond,** check their breathing. If it is normal, use the [recovery position](guide:recovery-position). If not, start [CPR](guide:cpr-adult).

### Prevent it

- Run [generators](guide:fuel-generators), camp stoves and grills outdoors only, at least 6 m (20 ft) from windows.
- Fit battery-powered alarms on every floor and outside the bedrooms.

## Do not

- Do not run an engine or generator indoors or in a garage, even with the door open.
- Do not count on open windows or fans to protect you.
- Do not use a grill in a tent or a car.
- Do not heat your home with an oven.
`,
};
