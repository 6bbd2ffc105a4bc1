import type { Guide } from '@/domain/guide';

import { CDC, NHS, WMS } from '../issuingBodies';

export const frostbite: Guide = {
  id: 'frostbite',
  group: 'firstAid',
  title: 'Frostbite',
  summary: 'Frozen fingers, toes or face',
  icon: 'hand-left-outline',
  keywords: [
    'frost bite',
    'frostbitten',
    'frostnip',
    'frozen fingers',
    'frozen toes',
    'frozen skin',
    'numb fingers',
    'numb toes',
    'white fingers',
    'cold hands',
    'cold feet',
    "can't feel toes",
    "can't feel fingers",
  ],
  sources: [WMS, CDC, NHS],
  body: `
> **Call emergency services** if they also show signs of [hypothermia](guide:hypothermia), and treat that first. Get urgent medical care for any frozen skin.

## Do this now

1. **Get out of the cold.**
2. **Take off rings** and other jewellery.
3. **Thaw it only if it will not freeze again.** Soak it in warm, never hot, water at 37 to 39°C (99 to 102°F) until it is soft, about 20 to 30 minutes.
4. **Let it dry in the air,** then cover it with a thick, dry dressing.
5. **Raise it,** and keep it from freezing again.

## Do not

- Do not rub it, or put snow on it.
- Do not warm it with a fire, a heater or any other dry heat.
- Do not walk on feet that have thawed.

## If help is far away

If it could freeze again on the way, wait until you reach lasting shelter before you thaw it. If it starts to thaw by itself, let it: never keep it frozen on purpose.
`,
};
