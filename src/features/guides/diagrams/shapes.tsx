import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';

import { colors, fonts, type ColorName } from '@/theme';

/** About 1 pt a unit on a 320 pt screen, which keeps labels above 12 pt. */
const CANVAS_WIDTH = 300;
const LABEL_FONT_SIZE = 14;
const LABEL_LINE_HEIGHT = 17;
const OUTLINE_WIDTH = 2;
const ARROW_HEAD_LENGTH = 11;

/** Path data and a stroke width. A closed path (ending in Z) is also filled. */
export type Part = readonly [path: string, width: number];
type Point = readonly [x: number, y: number];

const TONES = {
  casualty: { fill: colors.borderStrong, outline: colors.textMuted },
  /** The rescuer, or the part that the reader must move or place. */
  accent: { fill: colors.primary, outline: colors.background },
  /** The rescuer's body, where it would hide the arms in front of it. */
  backdrop: { fill: colors.borderAccent, outline: colors.background },
  marker: { fill: colors.text, outline: colors.background },
  wound: { fill: colors.danger, outline: colors.background },
};

export function createCircle(x: number, y: number, radius: number): Part {
  const arc = `a${radius} ${radius} 0 1 0`;
  const diameter = radius * 2;
  return [`M${x - radius} ${y}${arc} ${diameter} 0${arc} ${-diameter} 0Z`, 0];
}

export function Canvas({
  height,
  children,
}: PropsWithChildren<{ height: number }>) {
  return (
    <View style={{ aspectRatio: CANVAS_WIDTH / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        <G strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

interface FigureProps {
  tone: keyof typeof TONES;
  parts: readonly Part[];
}

/** Draws every outline before any fill, so that `parts` merge into one silhouette. */
export function Figure({ tone, parts }: FigureProps) {
  const renderLayer = (color: string, extraWidth: number) =>
    parts.map(([path, width]) => (
      <Path
        key={path}
        d={path}
        fill={path.endsWith('Z') ? color : 'none'}
        stroke={color}
        strokeWidth={width + extraWidth}
      />
    ));
  return (
    <>
      <G>{renderLayer(TONES[tone].outline, OUTLINE_WIDTH * 2)}</G>
      <G>{renderLayer(TONES[tone].fill, 0)}</G>
    </>
  );
}

/** A thin line: anatomy, the ground, or the leader of a label. */
export function Line({
  path,
  color = 'textMuted',
}: {
  path: string;
  color?: ColorName;
}) {
  return <Path d={path} fill="none" stroke={colors[color]} strokeWidth={1.5} />;
}

export function Arrow({ from, to }: { from: Point; to: Point }) {
  const [deltaX, deltaY] = [to[0] - from[0], to[1] - from[1]];
  const length = Math.hypot(deltaX, deltaY);
  const degrees = (Math.atan2(deltaY, deltaX) * 180) / Math.PI;
  const headStart = length - ARROW_HEAD_LENGTH;
  return (
    <G transform={`translate(${from[0]} ${from[1]}) rotate(${degrees})`}>
      <Figure
        tone="marker"
        parts={[
          [`M0 0H${headStart}`, 5],
          [`M${headStart} -7L${length} 0L${headStart} 7Z`, 2],
        ]}
      />
    </G>
  );
}

interface LabelProps {
  x: number;
  /** The baseline of the first line. */
  y: number;
  lines: readonly string[];
  anchor?: 'start' | 'middle' | 'end';
}

export function Label({ x, y, lines, anchor = 'start' }: LabelProps) {
  return lines.map((line, index) => (
    <Text
      key={line}
      x={x}
      y={y + index * LABEL_LINE_HEIGHT}
      fill={colors.text}
      fontFamily={fonts.semibold}
      fontSize={LABEL_FONT_SIZE}
      textAnchor={anchor}
    >
      {line}
    </Text>
  ));
}
