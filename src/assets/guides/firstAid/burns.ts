import type { Guide } from '@/domain/guide';

import { NHS } from '../issuingBodies';

export const burns: Guide = {
  id: 'burns',
  group: 'firstAid',
  title: 'Burns',
  summary: 'Cool, cover, know when to call',
  icon: 'flame-outline',
  keywords: [
    'burned',
    'burnt',
    'burning',
    'scald',
    'scalded',
    'scalding',
    'blister',
    'hot water',
    'boiling water burn',
    'boiling water on arm',
    'boiling water on leg',
    'boiling water on skin',
    'spilled boiling water',
    'clothes on fire',
    'hot oil',
    'steam',
    'chemical burn',
    'acid',
    'electrical burn',
    'electric shock',
    'electrocuted',
    'sunburn',
    'cling film',
    'plastic wrap',
    'touched hot stove',
    'hot pan',
    'hand on fire',
    'hair on fire',
  ],
  sources: [NHS],
  body: `
> **Call emergency services** if the burn is bigger than their hand, deep, white or charred, circles a limb, is on the face, hands, feet or genitals, is chemical or electrical, or if breathing is hard.

## Do this now

1. **Make it safe.** Electricity: power off before you touch them. Clothes alight: stop, drop and roll. Dry chemical: brush it off.
2. **Cool it under cool running water for 20 minutes,** starting at once.
3. **Take off jewellery and clothing** near the burn, unless stuck to it.
4. **Keep the rest of the body warm** while you cool the burn.
5. **After cooling, lay cling film (plastic wrap) on top,** loosely. Not on the face.
6. **Get medical advice for any burn on a child.**

> **Electric shock from a power line or rail?** Keep well away and call. Once the power is off, start [CPR](guide:cpr-adult) if they do not respond and are not breathing normally.

### Chemical burns

Brush off any powder first. Then rinse with water for 20 minutes or longer. For a splash in the eye, see [Poisoning](guide:poisoning).

## Do not

- Do not put ice, butter, oil, cream or toothpaste on it.
- Do not burst blisters.
- Do not wrap cling film around a limb, or put it on the face.
- Do not put a child in a cold bath.

## If help is far away

- With no tap, pour on bottled water or use a wet towel.
- Cooling still helps up to 3 hours after the burn.
- Watch for [shock](guide:shock).
`,
};
