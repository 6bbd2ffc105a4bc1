import type { Guide } from '@/domain/guide';

import { NHS, RED_CROSS } from '../issuingBodies';

export const heatIllness: Guide = {
  id: 'heat-illness',
  group: 'firstAid',
  title: 'Heat illness',
  summary: 'Heat stroke and heat exhaustion',
  icon: 'sunny-outline',
  keywords: [
    'heat stroke',
    'heatstroke',
    'heat exhaustion',
    'sunstroke',
    'sun stroke',
    'overheating',
    'overheated',
    'hot',
    'too hot',
    'hot car',
    'hot weather',
    'heatwave',
    'heat wave',
    'hyperthermia',
    'heavy sweating',
    'cramps',
    'dizzy',
    'passed out in the sun',
    'collapsed in the heat',
    'hot and confused',
  ],
  sources: [RED_CROSS, NHS],
  body: `
> **Call emergency services** if a hot person is confused, has a seizure or collapses. This is heat stroke, even if they are still sweating.

[Alert but unwell? Heat exhaustion](#heat-exhaustion)

## Do this now

### Heat stroke

1. **Cool them at once,** while you call.
2. **Put them in cold water up to the neck** if you can. Stay with them and hold their head above the water.
3. **Keep them there for 15 minutes,** or until the confusion clears if that is sooner.
4. **No bath or tub?** Soak them with cold water and keep fanning.
5. **If they stop responding** and are not breathing normally, get them out and start [CPR](guide:cpr-adult).

In heat stroke the body is usually at 40°C (104°F) or more. If you can measure it, cool to about 39°C (102°F).

### Heat exhaustion

They sweat heavily, and feel clammy, weak, dizzy or nauseous.

1. **Move them somewhere cool** and loosen their clothes.
2. **Wet their skin and fan them.**
3. **Give sips of water.** See [Dehydration](guide:dehydration).
4. **Call emergency services** if they vomit, get worse, become confused, or are no better in 30 minutes. If they are confused, cool them as for [heat stroke](#heat-stroke).

## Do not

- Do not give drinks to someone with heat stroke.
- Do not rule out heat stroke because the skin is wet.
- Do not give fever medicine or salt tablets.
- Do not be afraid of a cold or iced bath in heat stroke. It cools best.
`,
};
