import { Torso } from './anatomy';
import { Arrow, Canvas, createCircle, Figure, Label, Line } from './shapes';

export function BackBlowsDiagram() {
  return (
    <Canvas height={214}>
      <Line path="M20 208H230" color="inactive" />
      <Figure
        tone="accent"
        parts={[
          createCircle(84, 24, 15),
          ['M76 60L66 116', 30],
          ['M62 124L52 164L42 199H54', 15],
          ['M70 124L84 162L82 199H94', 15],
          ['M82 66L120 112L168 122', 11],
        ]}
      />
      <Figure
        tone="casualty"
        parts={[
          createCircle(207, 108, 15),
          ['M208 122l4 5l3 -7Z', 1],
          ['M180 100L198 105', 11],
          ['M126 124Q142 102 172 100', 30],
          ['M122 130L130 166L124 199H136', 16],
          ['M174 104L178 134L186 158', 10],
        ]}
      />
      <Figure
        tone="accent"
        parts={[
          ['M80 56L122 48L156 77', 12],
          ['M158 79L178 73', 8],
        ]}
      />
      <Arrow from={[168, 22]} to={[162, 64]} />
      <Label
        x={182}
        y={24}
        lines={['Heel of hand,', 'between the', 'shoulder blades']}
      />
      <Label x={204} y={162} lines={['Lean them', 'forward']} />
    </Canvas>
  );
}

export function AbdominalThrustsDiagram() {
  return (
    <Canvas height={230}>
      <Torso isAwake transform="translate(70 100)" />
      <Figure
        tone="accent"
        parts={[
          ['M22 150L60 144', 12],
          ['M66 143H74', 17],
        ]}
      />
      <Line path="M70 138h11M70 143h13M70 148h11" color="background" />
      <Label
        x={70}
        y={206}
        anchor="middle"
        lines={['Fist above navel,', 'below ribs']}
      />
      <Line path="M150 184H290" color="inactive" />
      <Figure
        tone="accent"
        parts={[
          createCircle(196, 24, 14),
          ['M188 56L180 106', 27],
          ['M176 112L168 146L158 176H168', 14],
          ['M184 112L196 144L190 176H200', 14],
        ]}
      />
      <Figure
        tone="casualty"
        parts={[
          createCircle(240, 34, 14),
          ['M252 34l4 7l-7 1Z', 1],
          ['M232 52L236 42', 10],
          ['M226 64L212 110', 28],
          ['M212 116L220 148L216 176H228', 15],
        ]}
      />
      <Figure
        tone="accent"
        parts={[['M190 56L196 92L230 98', 11], createCircle(234, 98, 8)]}
      />
      <Arrow from={[282, 128]} to={[246, 102]} />
      <Label
        x={224}
        y={206}
        anchor="middle"
        lines={['Pull sharply', 'in and up']}
      />
    </Canvas>
  );
}

export function InfantBackBlowsDiagram() {
  return (
    <Canvas height={200}>
      <Figure
        tone="accent"
        parts={[
          ['M26 22L40 108', 28],
          ['M40 108L166 152', 23],
          ['M166 152L180 153', 20],
          ['M180 159L190 161', 9],
        ]}
      />
      <Figure
        tone="casualty"
        parts={[
          createCircle(200, 134, 24),
          ['M208 154l5 6l3 -9Z', 1],
          ['M100 96L158 117', 38],
          ['M94 100L84 140L56 146L52 158', 15],
          ['M152 122L140 152L148 174', 12],
        ]}
      />
      <Line path="M207 141q3 4 8 2M193 151l5 -1M194 128a4 4 0 1 0 0 7M116 82L104 116" />
      <Figure
        tone="accent"
        parts={[
          ['M96 18L148 84', 19],
          ['M150 89L168 85', 15],
          ['M170 81L190 74M172 85L193 81M172 89L190 88', 5],
        ]}
      />
      <Arrow from={[166, 28]} to={[158, 70]} />
      <Label
        x={182}
        y={20}
        lines={['Heel of hand,', 'between the', 'shoulder blades']}
      />
      <Label x={236} y={130} lines={['Head', 'low and', 'held']} />
    </Canvas>
  );
}
