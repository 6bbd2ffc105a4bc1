import { G } from 'react-native-svg';

import { Canvas, createCircle, Figure, Label, Line } from './shapes';

function SignallingPerson({ x, arms }: { x: number; arms: string }) {
  return (
    <G transform={`translate(${x} 170)`}>
      <Figure
        tone="accent"
        parts={[
          createCircle(0, -19, 10),
          ['M0 4V28', 19],
          ['M-5 34L-7 72M5 34L7 72', 9],
          [arms, 8],
        ]}
      />
    </G>
  );
}

export function GroundToAirDiagram() {
  return (
    <Canvas height={280}>
      <Figure tone="accent" parts={[['M47 16L75 80L103 16', 13]]} />
      <Label x={75} y={108} anchor="middle" lines={['Need help']} />
      <Figure tone="accent" parts={[['M194 16L250 80M250 16L194 80', 13]]} />
      <Label x={222} y={108} anchor="middle" lines={['Need medical help']} />
      <Line path="M8 122H292" color="border" />
      <SignallingPerson x={75} arms="M-7 0L-34 -32M7 0L34 -32" />
      <Label x={75} y={270} anchor="middle" lines={['Yes, need help']} />
      <SignallingPerson x={222} arms="M-7 0L-34 -32M7 1L36 32" />
      <Label x={222} y={270} anchor="middle" lines={['No help needed']} />
    </Canvas>
  );
}
