import { Fragment } from 'react';
import Svg, { Circle, Line, Polygon, Polyline } from 'react-native-svg';

import {
  findFirstDayBelowTarget,
  type Outlook,
} from '@/domain/forecastOutlook';
import { SUPPLIES } from '@/domain/forecastStock';
import { colors } from '@/theme';

import type { ValueAxis } from './chartGeometry';
import { SERIES_COLORS } from './seriesColors';

export const PLOT_HEIGHT = 144;
/** Half a label line, so that evenly spaced axis labels centre on the grid lines. */
const VERTICAL_INSET = 9;
const MARKER_RADIUS = 5;

interface ForecastPlotProps {
  outlook: Outlook;
  targetDays: number;
  axis: ValueAxis;
  width: number;
}

export function ForecastPlot({
  outlook,
  targetDays,
  axis,
  width,
}: ForecastPlotProps) {
  const lastDayIndex = outlook.food.timeline.length - 1;

  function getX(dayIndex: number): number {
    return (
      MARKER_RADIUS + (dayIndex / lastDayIndex) * (width - 2 * MARKER_RADIUS)
    );
  }

  function getY(dayCount: number): number {
    const fraction = Math.min(1, dayCount / axis.maxDays);
    return VERTICAL_INSET + (1 - fraction) * (PLOT_HEIGHT - 2 * VERTICAL_INSET);
  }

  function formatPoint(dayCount: number, dayIndex: number): string {
    return `${getX(dayIndex).toFixed(1)},${getY(dayCount).toFixed(1)}`;
  }

  function getLineEnds(
    dayCount: number,
  ): Record<'x1' | 'x2' | 'y1' | 'y2', number> {
    return {
      x1: getX(0),
      x2: getX(lastDayIndex),
      y1: getY(dayCount),
      y2: getY(dayCount),
    };
  }

  const points = {
    food: outlook.food.timeline.map(formatPoint).join(' '),
    water: outlook.water.timeline.map(formatPoint).join(' '),
  };

  return (
    <Svg width={width} height={PLOT_HEIGHT}>
      <Polygon
        points={`${points.water} ${formatPoint(0, lastDayIndex)} ${formatPoint(0, 0)}`}
        fill={colors.primaryTint}
      />
      {axis.ticks.map(tick => (
        <Line key={tick} {...getLineEnds(tick)} stroke={colors.border} />
      ))}
      <Line
        {...getLineEnds(targetDays)}
        stroke={colors[SERIES_COLORS.target]}
        strokeDasharray="3 4"
      />
      {SUPPLIES.map(supply => {
        const color = colors[SERIES_COLORS[supply]];
        const crossingIndex = findFirstDayBelowTarget(
          outlook[supply].timeline,
          targetDays,
        );
        return (
          <Fragment key={supply}>
            <Polyline
              points={points[supply]}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {crossingIndex !== null && crossingIndex > 0 && (
              <Circle
                cx={getX(crossingIndex)}
                cy={getY(targetDays)}
                r={MARKER_RADIUS}
                fill={color}
                stroke={colors.background}
                strokeWidth={2}
              />
            )}
          </Fragment>
        );
      })}
    </Svg>
  );
}
