import { G } from 'react-native-svg';

import { Arrow, Canvas, createCircle, Figure, Label, Line } from './shapes';

function OnBack() {
  return (
    <>
      <Figure
        tone="casualty"
        parts={[
          createCircle(46, 50, 17),
          ['M60 50H80', 13],
          ['M82 33L150 36V64L82 67Z', 13],
          ['M84 72V112H52', 12],
          ['M48 112H38', 14],
          ['M154 62L262 62L266 74', 17],
        ]}
      />
      <Line path="M43 40q3 3 0 7M43 53q3 3 0 7M54 47v6" />
      <Figure
        tone="accent"
        parts={[
          ['M84 29L116 36L70 70', 12],
          ['M66 72L48 73', 12],
        ]}
      />
      <Figure tone="accent" parts={[['M154 38L196 16L232 40L244 36', 17]]} />
      <Label x={212} y={102} lines={['Seen from', 'above']} />
      <Arrow from={[196, 30]} to={[196, 116]} />
    </>
  );
}

function OnSide() {
  return (
    <>
      <Figure
        tone="casualty"
        parts={[
          ['M84 44V112H52', 12],
          ['M48 112H38', 14],
          ['M154 30L262 26L266 40', 17],
          ['M56 40L80 36', 13],
          ['M90 35L150 32', 36],
        ]}
      />
      <Figure
        tone="accent"
        parts={[
          ['M90 32L112 78L66 66', 12],
          ['M62 64L48 54', 14],
        ]}
      />
      <Figure
        tone="casualty"
        parts={[createCircle(46, 38, 17), ['M32 47l-2 10l10 -4Z', 1]]}
      />
      <Line path="M34 38q0 5 4 7M45 53l1 -5" />
      <Figure tone="accent" parts={[['M152 32L160 92L214 88L218 102', 18]]} />
    </>
  );
}

const MAT = 'M12 0H288V128H12Z';

export function RecoveryPositionDiagram() {
  return (
    <Canvas height={324}>
      <Label x={12} y={17} lines={['1. Pull the far knee towards you']} />
      <G transform="translate(0 27)">
        <Line path={MAT} color="inactive" />
        <OnBack />
      </G>
      <Label x={12} y={182} lines={['2. On their side, chin lifted']} />
      <G transform="translate(0 192)">
        <Line path={MAT} color="inactive" />
        <OnSide />
      </G>
    </Canvas>
  );
}
