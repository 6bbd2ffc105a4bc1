import type { Guide } from '@/domain/guide';

export const signalling: Guide = {
  id: 'signalling',
  group: 'survival',
  title: 'Signalling',
  summary: 'Be seen and heard',
  icon: 'flashlight-outline',
  keywords: [
    'signaling',
    'signal for help',
    'sos',
    'morse code',
    'whistle',
    'mirror',
    'rescue',
    'distress',
    'helicopter',
    'aircraft',
    'plane',
    'ground to air',
    'smoke signal',
    'torch',
    'flashlight',
    'no signal',
    'no service',
    'no reception',
    'phone',
    'mayday',
    'call for help',
  ],
  sources: [],
  body: `
## Try your phone first

1. **Make an emergency call,** even if your own network shows no signal.
2. **If that fails, send a text.**
3. **Save the battery.** Switch the phone off or use airplane mode between tries.

## Whistle or light

| Where | Distress signal |
| --- | --- |
| North America | 3 blasts or flashes |
| UK and the Alps | 6 within a minute. The reply is 3. |

Pause for a minute, then repeat.

**SOS** is 3 short, 3 long, 3 short. The SOS button on the Dashboard flashes it for you. That button does not contact emergency services.

## Signal to an aircraft

1. **Lay out a large sign on open ground.** V means that you need help. X means that you need medical help.
2. **Raise both arms** to tell a helicopter "yes, we need help". One arm up and one down means "no".

![Signs on the ground, and arm signals for a helicopter.](ground-to-air)

- **Mirror:** hold up two fingers with the target between them, and flash the light through the gap.
- **Smoke:** by day, put green leaves on a [fire](guide:fire).

## Do not

- Do not wave one arm at an aircraft. Raise both.

While you wait, see [Lost and navigation](guide:lost).
`,
};
