import { G } from 'react-native-svg';

import { Hand, Torso } from './anatomy';
import {
  Arrow,
  Canvas,
  createCircle,
  Figure,
  Label,
  Line,
  type Part,
} from './shapes';

function HandPlacement() {
  return (
    <>
      <Torso transform="translate(70 94)" />
      <Hand transform="translate(70 94)" />
      <Figure tone="marker" parts={[createCircle(70, 94, 4.5)]} />
      <Label
        x={70}
        y={198}
        anchor="middle"
        lines={['Heel of hand on', 'centre of chest']}
      />
    </>
  );
}

function LyingCasualty() {
  return (
    <>
      <Figure
        tone="casualty"
        parts={[
          createCircle(166, 158, 13),
          ['M163 146l4 -4l2 5Z', 1],
          ['M176 161H190', 11],
          ['M198 157H222', 28],
          ['M222 159H250', 24],
          ['M250 163H288', 16],
          ['M290 165V149', 8],
        ]}
      />
      <Line path="M150 174H298" color="inactive" />
    </>
  );
}

const KNEELING_BODY: Part[] = [
  ['M194 66H226L222 112H198Z', 12],
  ['M198 114L192 152', 19],
  ['M222 114L232 152', 19],
];

const BOTH_ARMS: Part[] = [
  ['M188 64H232', 14],
  ['M185 65L203 132', 11],
  ['M235 65L217 132', 11],
  ['M203 137H217', 11],
];

const ONE_ARM: Part[] = [
  ['M188 64H232', 14],
  ['M185 65L201 132', 11],
  ['M202 138H219', 9],
  ['M235 65L246 94L240 116', 11],
];

interface CompressionDiagramProps {
  arms: readonly Part[];
  depthLines: readonly string[];
}

function CompressionDiagram({ arms, depthLines }: CompressionDiagramProps) {
  return (
    <Canvas height={222}>
      <HandPlacement />
      <Figure tone="backdrop" parts={KNEELING_BODY} />
      <LyingCasualty />
      <Figure tone="accent" parts={[createCircle(210, 39, 15), ...arms]} />
      <Arrow from={[210, 78]} to={[210, 114]} />
      <Label x={224} y={198} anchor="middle" lines={depthLines} />
    </Canvas>
  );
}

export function AdultCprDiagram() {
  return (
    <CompressionDiagram
      arms={BOTH_ARMS}
      depthLines={['Push 5 to 6 cm', '(2 to 2.4 in)']}
    />
  );
}

export function ChildCprDiagram() {
  return (
    <CompressionDiagram
      arms={ONE_ARM}
      depthLines={['Push about 5 cm', '(2 in)']}
    />
  );
}

/** The rescuer's left hand around a baby whose midline is at x 0. */
function EncirclingHand({ transform }: { transform: string }) {
  return (
    <G transform={transform}>
      <Figure
        tone="accent"
        parts={[
          ['M-66 196L-50 146', 22],
          ['M-52 142L-56 112L-40 106L-36 138Z', 14],
          ['M-57 108Q-54 92 -33 90', 8],
          ['M-46 104L-32 100', 8],
          ['M-40 136Q-16 128 -6 104', 11],
        ]}
      />
      <Line
        path="M-50 100Q-44 95 -30 95M-46 110Q-40 105 -30 105M-9 108q4 3 7 1"
        color="background"
      />
    </G>
  );
}

export function InfantCprDiagram() {
  return (
    <Canvas height={214}>
      <Figure
        tone="casualty"
        parts={[
          createCircle(88, 36, 27),
          ['M72 78H104L105 146H71Z', 22],
          ['M67 76L42 68L34 46', 14],
          ['M109 76L134 68L142 46', 14],
          ['M74 152L66 176L74 200', 17],
          ['M102 152L110 176L102 200', 17],
        ]}
      />
      <Line path="M73 38q5 4 10 0M93 38q5 4 10 0M84 51h8M61 146Q88 156 115 146" />
      <EncirclingHand transform="translate(88 -7)" />
      <EncirclingHand transform="translate(88 -7) scale(-1 1)" />
      <Line path="M90 88L106 76L170 72" color="text" />
      <Label x={176} y={72} lines={['Both thumbs on', 'centre of chest']} />
      <Label x={176} y={136} lines={['Push about 4 cm', '(1.5 in)']} />
    </Canvas>
  );
}

export function AedPadsDiagram() {
  return (
    <Canvas height={206}>
      <Torso transform="translate(144 104) scale(1.15)" />
      <Figure tone="accent" parts={[['M115 74H131V96H115Z', 6]]} />
      <Figure tone="accent" parts={[['M169 112H185V134H169Z', 6]]} />
      <Line path="M125 77l-6 9h8l-6 8M179 115l-6 9h8l-6 8" color="background" />
      <Line path="M111 74L84 50M189 122L222 112" color="text" />
      <Label x={6} y={26} lines={['Their right:', 'upper chest']} />
      <Label x={226} y={96} lines={['Their left:', 'below the', 'armpit']} />
    </Canvas>
  );
}
