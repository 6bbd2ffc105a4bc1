import { drawEan13 } from './barcodeDrawing';

// SVG drawings that stand in for camera frames and library photos.

/** The code printed on the can in SCANNER_PICTURE. */
export const SAMPLE_BARCODE = '5000112637922';

const DEFINITIONS = `<defs>
  <filter id="blur"><feGaussianBlur stdDeviation="9"/></filter>
  <linearGradient id="curve">
    <stop stop-opacity=".75"/><stop offset=".18" stop-opacity=".15"/>
    <stop offset=".36" stop-color="#fff" stop-opacity=".1"/>
    <stop offset=".7" stop-opacity=".12"/><stop offset="1" stop-opacity=".8"/>
  </linearGradient>
  <linearGradient id="steel" x2="1" y2=".6">
    <stop stop-color="#77746d"/><stop offset=".35" stop-color="#e4e0d6"/>
    <stop offset=".6" stop-color="#a5a197"/><stop offset="1" stop-color="#5d5a54"/>
  </linearGradient>
  <radialGradient id="vignette" r=".75">
    <stop offset=".5" stop-opacity="0"/><stop offset="1" stop-opacity=".7"/>
  </radialGradient>
</defs>`;

const BLURRED_SHELF = `<rect width="600" height="800" fill="#231c16"/>
  <g filter="url(#blur)">
    <rect x="10" y="-20" width="120" height="140" rx="14" fill="#7d3324"/>
    <rect x="160" y="0" width="130" height="120" rx="14" fill="#8c7433"/>
    <rect x="320" y="-30" width="110" height="150" rx="14" fill="#3f5c3a"/>
    <rect x="460" y="10" width="140" height="110" rx="14" fill="#6c675e"/>
    <rect x="-20" y="120" width="640" height="30" fill="#694a2d"/>
    <rect x="-30" y="290" width="150" height="320" rx="20" fill="#83622b"/>
    <rect x="480" y="250" width="160" height="360" rx="20" fill="#70291f"/>
    <rect x="-20" y="590" width="640" height="240" fill="#5e4127"/>
    <ellipse cx="310" cy="660" rx="220" ry="36" fill="#1a110a"/>
  </g>`;

/** Every picture is 3:4, as a phone camera's is. */
function drawPicture(subject: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1600" viewBox="0 0 600 800" font-family="sans-serif">${DEFINITIONS}${BLURRED_SHELF}${subject}<rect width="600" height="800" fill="url(#vignette)"/></svg>`;
}

function drawCan(color: string, label: string): string {
  const body = 'M120 170v460q180 56 360 0V170z';
  return `<path d="M116 622v16q184 58 368 0v-16z" fill="url(#steel)"/>
    <path d="${body}" fill="${color}"/>${label}<path d="${body}" fill="url(#curve)"/>
    <ellipse cx="300" cy="168" rx="184" ry="26" fill="url(#steel)"/>
    <ellipse cx="300" cy="167" rx="168" ry="19" fill="#000" opacity=".25"/>`;
}

function drawNutritionTable(rows: [string, string][]): string {
  const lines = rows.map(
    ([name, amount], index) =>
      `<g transform="translate(0 ${372 + index * 34})" font-size="17">
        <path d="M178 -23h244" stroke="#191714"/>
        <text x="178">${name}</text><text x="422" text-anchor="end">${amount}</text>
      </g>`,
  );
  return `<rect x="164" y="286" width="272" height="276" rx="4" fill="#efeadf"/>
    <text x="178" y="330" font-size="21" font-weight="bold">Nutrition per 100 g</text>${lines.join('')}`;
}

function drawHeading(text: string, y: number, color: string): string {
  return `<text x="300" y="${y}" text-anchor="middle" font-size="30" font-weight="bold" fill="${color}">${text}</text>`;
}

export const SCANNER_PICTURE = drawPicture(
  drawCan(
    '#1f4e6b',
    `<g transform="translate(185 254) scale(2)">${drawEan13(SAMPLE_BARCODE)}</g>
    <path d="M120 520q180 50 360 0v34q-180 52-360 0z" fill="#c9a13c"/>`,
  ),
);

const LABEL_PICTURE = drawPicture(
  drawCan(
    '#1f4e6b',
    `${drawHeading('TUNA CHUNKS', 256, '#efeadf')}
    ${drawNutritionTable([
      ['Energy', '116 kcal'],
      ['Fat', '0.8 g'],
      ['Carbohydrate', '0 g'],
      ['Protein', '25.5 g'],
      ['Salt', '0.9 g'],
      ['Drained weight', '165 g'],
    ])}
    <text x="300" y="600" text-anchor="middle" font-size="10" fill="#efeadf">Store in a cool, dry place. Once open, use within 2 days.</text>`,
  ),
);

const LID_PICTURE = drawPicture(
  `<circle cx="308" cy="416" r="250" opacity=".6" filter="url(#blur)"/>
  <circle cx="300" cy="400" r="246" fill="url(#steel)"/>
  <g fill="none" stroke="#45423c" stroke-opacity=".5" stroke-width="5">
    <circle cx="300" cy="400" r="228"/><circle cx="300" cy="400" r="196"/><circle cx="300" cy="400" r="180"/>
  </g>
  <g transform="rotate(-7 300 400)" font-family="monospace" font-size="36" text-anchor="middle" fill="#1d2130">
    <text x="300" y="366">BEST BEFORE</text><text x="300" y="414">END 03/2029</text>
    <text x="300" y="456" font-size="22">L2214 B 08:41</text>
  </g>`,
);

const BOX_PICTURE = drawPicture(
  `<path d="M100 260l40-50h350l-20 50z" fill="#f6f3ec"/>
  <path d="M470 260l20-50v390l-20 56z" fill="#a9a59b"/>
  <rect x="100" y="260" width="370" height="396" fill="#e2ded4"/>
  <rect x="100" y="260" width="370" height="110" fill="#2c7a57"/>
  ${drawHeading('STERILE GAUZE', 326, '#fff')}
  <path d="M150 440h30v-30h34v30h30v34h-30v30h-34v-30h-30z" fill="#2c7a57"/>
  <g font-size="20" fill="#191714">
    <text x="280" y="446">25 swabs</text><text x="280" y="478">10 x 10 cm</text>
    <text x="130" y="610" font-family="monospace" font-size="17">EXP 2030-06</text>
  </g>
  <g transform="translate(290 548) scale(1.35)">${drawEan13('4007817327098')}</g>`,
);

export const SAMPLE_PHOTOS = {
  label: LABEL_PICTURE,
  lid: LID_PICTURE,
  box: BOX_PICTURE,
};
