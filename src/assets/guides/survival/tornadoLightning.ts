import type { Guide } from '@/domain/guide';

import { FEMA, NWS } from '../issuingBodies';

export const tornadoLightning: Guide = {
  id: 'tornado-lightning',
  group: 'survival',
  title: 'Tornado and lightning',
  summary: 'Where to take cover',
  icon: 'thunderstorm-outline',
  keywords: [
    'storm',
    'thunder',
    'thunderstorm',
    'twister',
    'funnel cloud',
    'high winds',
    'struck by lightning',
    'lightning strike',
    'lightening',
    'basement',
    'safe room',
  ],
  sources: [FEMA, NWS],
  body: `
[Lightning? Go to those steps](#lightning)

## Tornado

1. **Go to a safe room or a basement.** Failing that, use a small inner room with no windows on the lowest floor.
2. **Cover your head and neck.**
3. **No building nearby?** Get to low, flat ground and cover yourself.

### Do not

- Do not shelter under a bridge or an overpass.
- Do not try to outrun a tornado in a car.
- Do not stay in a mobile home.
- Do not stop to open windows.

## Lightning

If you can hear thunder, lightning can reach you.

1. **Get into a solid building** or a vehicle with a hard top.
2. **Keep away from running water** and landline phones.
3. **Wait 30 minutes** after the last thunder before you go out.
4. **No shelter close by?** Keep heading for one, with space between the people in your group. Stay off open ground and away from any tree that stands alone.

> **Someone who has been struck is safe to touch.** Call emergency services. If they do not respond and are not breathing normally, start [CPR](guide:cpr-adult) at once.

### Do not

- Do not crouch or lie down to avoid lightning. Keep heading for shelter.
`,
};
