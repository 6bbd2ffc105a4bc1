const ODD_PARITY_PATTERNS = [
  '0001101',
  '0011001',
  '0010011',
  '0111101',
  '0100011',
  '0110001',
  '0101111',
  '0111011',
  '0110111',
  '0001011',
];
/** The first digit of an EAN-13 selects the parity (Odd, Even) of the next six. */
const PARITIES = [
  'OOOOOO',
  'OOEOEE',
  'OOEEOE',
  'OOEEEO',
  'OEOOEE',
  'OEEOOE',
  'OEEEOO',
  'OEOEOE',
  'OEOEEO',
  'OEEOEO',
];
const GUARD_MODULE_INDEXES = [0, 2, 46, 48, 92, 94];

function encodeDigit(digit: string, index: number, parities: string): string {
  const oddPattern = ODD_PARITY_PATTERNS[Number(digit)] ?? '';
  const rightPattern = [...oddPattern].map(bit => (bit === '1' ? '0' : '1'));
  if (index >= 6) {
    return rightPattern.join('');
  }
  return parities[index] === 'O' ? oddPattern : rightPattern.reverse().join('');
}

/** Returns SVG elements that draw `digits` as an EAN-13, 115 by 66 units. */
export function drawEan13(digits: string): string {
  const parities = PARITIES[Number(digits[0])] ?? '';
  const patterns = [...digits.slice(1)].map((digit, index) =>
    encodeDigit(digit, index, parities),
  );
  const modules = `101${patterns.slice(0, 6).join('')}01010${patterns.slice(6).join('')}101`;
  const bars = [...modules].map((bit, index) =>
    bit === '1'
      ? `M${12 + index} 6h1v${GUARD_MODULE_INDEXES.includes(index) ? 50 : 45}h-1z`
      : '',
  );
  return `<rect width="115" height="66" rx="2" fill="#efeadf"/>
    <path d="${bars.join('')}" fill="#191714"/>
    <g font-family="monospace" font-size="9" fill="#191714">
      <text x="4" y="60">${digits[0]}</text>
      <text x="17" y="60" textLength="38">${digits.slice(1, 7)}</text>
      <text x="63" y="60" textLength="38">${digits.slice(7)}</text>
    </g>`;
}
