import type { Guide } from '@/domain/guide';

import { NHS, RED_CROSS, WMS } from '../issuingBodies';

export const hypothermia: Guide = {
  id: 'hypothermia',
  group: 'firstAid',
  title: 'Hypothermia',
  summary: 'Shivering, slurring, drowsy',
  icon: 'snow-outline',
  keywords: [
    'cold',
    'too cold',
    'very cold',
    'freezing',
    'shivering',
    'exposure',
    'low body temperature',
    'hypothermic',
    'fell through ice',
    'warm up',
    'rewarming',
    "can't get warm",
    'cold and confused',
  ],
  sources: [NHS, WMS, RED_CROSS],
  body: `
> **Call emergency services** if a cold person is shivering and pale, slurs their words, or is below 35°C (95°F). A baby may be cold, limp and not feeding.

## Do this now

1. **Get them into shelter.** Move them gently and keep them lying flat.
2. **Take off wet clothes.**
3. **Wrap them up, head included,** with a thick layer between them and the ground. Leave the face clear.
4. **Give a warm, sweet drink,** but only if they are fully awake.
5. **If they do not respond,** look for breathing or other signs of life for a full minute. If there are none, start [CPR](guide:cpr-adult).

> **If the shivering stops while they are still cold, they are getting worse.** This happens at about 32°C (90°F).

## Do not

- Do not rub their skin or limbs.
- Do not give alcohol.
- Do not use a hot bath or a heat lamp.
- Do not assume that a very cold person is dead.

## If help is far away

- Add a waterproof layer, such as a plastic sheet, to the wrapping. Leave the face clear.
- Put warm packs or bottles on the chest, armpits and back only. They must be warm, not hot, and wrapped in cloth.
- Warm the body before you treat [frostbite](guide:frostbite).
- If you are outdoors, make a [shelter](guide:shelter).
`,
};
