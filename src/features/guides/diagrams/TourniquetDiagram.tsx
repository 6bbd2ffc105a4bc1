import { Canvas, createCircle, Figure, Label, Line } from './shapes';

export function TourniquetDiagram() {
  return (
    <Canvas height={206}>
      <Figure
        tone="casualty"
        parts={[
          createCircle(40, 34, 24),
          ['M40 56V76', 22],
          ['M14 86H66L62 192H14Z', 16],
          ['M66 95H160', 34],
          ['M160 96L176 97', 30],
          ['M176 97L246 98', 24],
          ['M250 98H266', 22],
          ['M268 90H288M268 96H292M268 102H290M268 107H284M254 90L266 77', 5],
        ]}
      />
      <Line path="M28 34h4M48 34h4M35 46h10M180 88q-4 9 0 18" />
      <Figure
        tone="wound"
        parts={[
          ['M150 84l5 7l-3 6l5 9', 6],
          ['M155 120q7 10 0 13q-7 -3 0 -13Z', 1],
        ]}
      />
      <Figure tone="accent" parts={[['M100 76H116V114H100Z', 4]]} />
      <Figure tone="marker" parts={[['M88 72L128 58', 6]]} />
      <Figure tone="accent" parts={[createCircle(108, 67, 6)]} />
      <Line path="M130 54L146 38" color="text" />
      <Label x={150} y={20} lines={['Twist until the', 'bleeding stops']} />
      <Line path="M116 122V148M155 140V148M116 144H155" color="text" />
      <Label
        x={96}
        y={168}
        lines={['5 to 7.5 cm (2 to 3 in)', 'above the wound']}
      />
    </Canvas>
  );
}
