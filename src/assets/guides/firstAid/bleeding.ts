import type { Guide } from '@/domain/guide';

import { AHA, DHS, FEMA, RED_CROSS } from '../issuingBodies';

export const bleeding: Guide = {
  id: 'bleeding',
  group: 'firstAid',
  title: 'Bleeding control',
  summary: 'Press hard, then tourniquet or pack',
  icon: 'water-outline',
  keywords: [
    'bleed',
    'blood',
    'blood loss',
    'cut',
    'deep cut',
    'bad cut',
    'gash',
    'tourniquet',
    'haemorrhage',
    'hemorrhage',
    'spurting',
    'artery',
    'stabbed',
    'stab wound',
    'knife',
    'gunshot wound',
    'shot',
    'bullet',
    'amputation',
    'severed finger',
    'impaled',
    'wound packing',
    'stop the bleed',
    "won't stop bleeding",
    'torniquet',
    'turniquet',
    'bleading',
    'glass in leg',
    'glass in arm',
    'glass in foot',
  ],
  sources: [AHA, RED_CROSS, FEMA, DHS],
  body: `
> **Call emergency services** if blood spurts, flows steadily, pools, or soaks clothes or bandages, or if a body part is cut off.

## Do this now

1. **Press hard, right on the wound,** with a cloth or your hands. Keep pressing. If something is stuck in it, leave it in and press around it.
2. **Arm or leg still bleeding heavily?** Put on a [tourniquet](#tourniquet).
3. **Groin or shoulder?** A tourniquet cannot go there. Pack the wound tightly with gauze or cloth, and keep pressing.
4. **Lay them down and keep them warm.** Watch for [shock](guide:shock).

### Tourniquet

1. **Place it 5 to 7.5 cm (2 to 3 in) above the wound,** on the side nearer the body, and not on a joint. It can go over clothes. If you cannot tell where the wound is, go as high on the limb as you can.
2. **Pull it tight, then twist the rod** until the bleeding stops. This will hurt.
3. **Lock the rod in place** and note the time.
4. **Still bleeding?** Add a second one above the first.

![The tourniquet goes between the wound and the body, never on a joint.](tourniquet)

> **Home-made tourniquets often fail.** As a last resort, use a broad band and something rigid to twist it with.

### Other injuries

- **Something stuck in the wound:** leave it there and pad around it.
- **A part cut off:** wrap it in something clean, bag it and keep it cool. It must not touch ice.
- **A small cut that has stopped bleeding:** see [Wound care](guide:wound-care).

## Do not

- Do not lift the pad to look. If blood soaks through, keep pressing and move on to a tourniquet or packing.
- Do not loosen or remove a tourniquet. Leave that to the medics.
- Do not make a tourniquet from wire or cord.
- Do not put a tourniquet anywhere but an arm or a leg.
- Do not rely on pressure points or on raising the limb.
`,
};
