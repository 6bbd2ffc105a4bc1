import type { Guide } from '@/domain/guide';

import { AHA, RED_CROSS } from '../issuingBodies';

export const stroke: Guide = {
  id: 'stroke',
  group: 'firstAid',
  title: 'Stroke',
  summary: 'Face, arm, speech, time',
  icon: 'pulse-outline',
  keywords: [
    'fast',
    'face drooping',
    'droopy face',
    'slurred speech',
    'slurring',
    'arm weakness',
    'weak arm',
    'numb on one side',
    'paralysis',
    "can't talk",
    'loss of vision',
    'loss of balance',
    'mini stroke',
    'tia',
    'brain bleed',
    "can't lift arm",
    'talking funny',
    'sudden confusion',
    'confused',
  ],
  sources: [AHA, RED_CROSS],
  body: `
> **Call emergency services** for any one sudden sign: a drooping face, a weak arm, trouble speaking, or loss of balance or sight. Call even if it passes.

## Do this now

1. **Face:** ask them to smile. Does one side droop?
2. **Arms:** ask them to lift both. Is one weak?
3. **Speech:** ask them to talk. Is it slurred or muddled?
4. **Time to call.** One sign is enough.
5. **Note when it began,** and tell the crew.
6. **Stay with them.** If they stop responding, check their breathing. If it is normal, use the [recovery position](guide:recovery-position). If not, start [CPR](guide:cpr-adult).

> **In a child, these checks can miss a stroke.** If you are worried, call.

## Do not

- Do not give aspirin. The stroke may be a bleed.
- Do not give food or drink.
- Do not wait to see whether it passes.
`,
};
