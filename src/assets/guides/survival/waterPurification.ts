import type { Guide } from '@/domain/guide';

import { CDC, EPA } from '../issuingBodies';

export const waterPurification: Guide = {
  id: 'water-purification',
  group: 'survival',
  title: 'Water purification',
  summary: 'Boil, bleach or filter',
  icon: 'beaker-outline',
  keywords: [
    'bleach',
    'purify water',
    'boil water',
    'boiling',
    'drinking water',
    'safe water',
    'clean water',
    'dirty water',
    'disinfect water',
    'sterilise',
    'sterilize',
    'chlorine',
    'iodine',
    'filter',
    'purification tablets',
    'drops per litre',
    'drops per liter',
    'drops per gallon',
    'contaminated water',
    'boil notice',
    'giardia',
    'cryptosporidium',
  ],
  sources: [EPA, CDC],
  body: `
> **Boiling and bleach deal only with germs.** Water that is salty, or has fuel, chemicals or metals in it, stays unsafe. Find another source.

## Boil it if you can

1. **If it is cloudy,** let it settle, then strain it through cloth.
2. **Keep it at a rolling boil for 1 minute.** Above 1,500 m (5,000 ft), boil for 3 minutes.
3. **Let it cool,** and keep it covered.

## Or use bleach

1. **Check the bottle.** It must be plain, unscented and less than a year old. Find its strength, listed as sodium hypochlorite.
2. **Settle and strain** cloudy water, as for boiling.
3. **Add the drops** from the table. Double them if the water is cloudy, coloured or very cold.
4. **Stir, and wait 30 minutes.**
5. **Smell it.** If there is no faint smell of chlorine, add the same dose again and wait 15 minutes more.

| Bleach strength | In 1 litre or US quart | In 1 US gallon (3.8 L) |
| --- | --- | --- |
| 5 to 6% | 2 drops | 8 drops |
| 8.25% | 2 drops | 6 drops |

- For any other strength from 5 to 9%, use the first row.
- For 19 L (5 US gallons), use 5 times the gallon dose: 40 drops for the first row.
- Bleach weaker than 5% or stronger than 9% needs a different dose. Boil the water instead.

## Filters and tablets

- A filter rated absolute 1 micron or finer stops parasites. At 0.3 micron or finer it also stops bacteria.
- Portable filters let viruses through. Filter first, then disinfect.
- The parasite Cryptosporidium survives bleach, chlorine tablets and iodine. Chlorine dioxide kills only some of it.

## Do not

- Do not use bleach that is scented, colour-safe or has added cleaners.
- Do not mix bleach with ammonia.
- Do not use iodine if you are pregnant or have thyroid disease.
- Do not drink seawater or urine, or eat snow without melting it.

To build a reserve, see [Water storage](guide:water-storage). If bleach has been swallowed, see [Poisoning](guide:poisoning).
`,
};
