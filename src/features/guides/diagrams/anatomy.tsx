import { G } from 'react-native-svg';

import { createCircle, Figure, Line } from './shapes';

const AWAKE_FACE = 'M-7 -71v4M7 -71v4M-3 -57a3 3 0 1 0 6 0a3 3 0 1 0 -6 0';
const UNRESPONSIVE_FACE = 'M-11 -68q4 3 8 0M3 -68q4 3 8 0M-4 -57h8';

interface PlacementProps {
  /** An SVG transform from the part's own origin to the canvas. */
  transform: string;
}

/** From the front. The origin is the centre of the chest, and the navel is at y 58. */
export function Torso({
  transform,
  isAwake = false,
}: PlacementProps & { isAwake?: boolean }) {
  return (
    <G transform={transform}>
      <Figure
        tone="casualty"
        parts={[
          createCircle(0, -66, 18),
          ['M0 -52V-36', 16],
          ['M-34 -32H34L31 20L28 50L31 74H-31L-28 50L-31 20Z', 12],
          ['M-40 -29Q-50 -26 -52 -10L-56 24L-58 68', 15],
          ['M40 -29Q50 -26 52 -10L56 24L58 68', 15],
        ]}
      />
      <Line path={isAwake ? AWAKE_FACE : UNRESPONSIVE_FACE} />
      <Line path="M-30 34Q-12 31 0 17Q12 31 30 34M-2 58a2 2 0 1 0 4 0a2 2 0 1 0 -4 0" />
    </G>
  );
}

/** The back of a rescuer's hand. The origin is its heel, and the fingers point right. */
export function Hand({ transform }: PlacementProps) {
  return (
    <G transform={transform}>
      <Figure
        tone="accent"
        parts={[
          ['M-2 -5L17 -7V7L-2 5Z', 11],
          ['M20 -9.5L35 -12', 5.5],
          ['M20 -3L39 -4', 5.5],
          ['M20 3L38 4', 5.5],
          ['M20 9.5L32 12', 5.5],
          ['M4 -7L14 -21', 6.5],
        ]}
      />
    </G>
  );
}
