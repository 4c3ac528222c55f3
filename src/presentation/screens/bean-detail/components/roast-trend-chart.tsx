import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';

import type { CompletedRoast } from '@domain/roast/roast-log';
import { formatDuration } from '@presentation/base/formatting/format-duration';
import { useFormatter } from '@presentation/base/formatting/formatter-context';
import { useTheme } from '@presentation/base/theme/theme-context';
import { fonts } from '@presentation/base/theme/typography';
import { Card } from '@presentation/base/widgets/cards/card';
import { Column, Row } from '@presentation/base/widgets/layout/stack';
import { Caption } from '@presentation/base/widgets/text/app-text';

import { CHART_HEIGHT, getAxisRange, getPoints, getY, type Point } from '../trend-geometry';

const MAX_ROAST_COUNT = 30;
const AXIS_WIDTH = 44;
const LEGEND_POINTS = [
  { x: 0, y: 5 },
  { x: 22, y: 5 },
];

interface SeriesStyle {
  color: string;
  /** Tells the series apart without color. */
  isDashed: boolean;
}

function SeriesLine({ points, color, isDashed }: SeriesStyle & { points: readonly Point[] }): ReactElement {
  return (
    <Polyline
      points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
      fill="none"
      stroke={color}
      strokeWidth={2}
      strokeLinejoin="round"
      {...(isDashed && { strokeDasharray: [5, 4] })}
    />
  );
}

/** Charts the latest of `roasts`, which are newest first and at least two. */
export function RoastTrendChart({ roasts }: { roasts: readonly CompletedRoast[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();
  const [width, setWidth] = useState(0);

  const chartedRoasts = roasts.slice(0, MAX_ROAST_COUNT).reverse();
  const series = [
    {
      label: t('roast.totalTime'),
      color: colors.primary,
      isDashed: false,
      valuesSec: chartedRoasts.map(({ totalSec }) => totalSec),
    },
    {
      label: t('event.firstCrack'),
      color: colors.phaseMaillard,
      isDashed: true,
      valuesSec: chartedRoasts.map(({ firstCrackSec }) => firstCrackSec),
    },
  ];
  const axisRange = getAxisRange(series.flatMap(({ valuesSec }) => valuesSec.filter((valueSec) => valueSec !== null)));
  const axisValuesSec = [axisRange.min, (axisRange.min + axisRange.max) / 2, axisRange.max];
  const plotWidth = Math.max(0, width - AXIS_WIDTH);
  const summary = series
    .map(({ label, valuesSec }) =>
      t('bean.trend.summary', {
        label,
        first: formatDuration(valuesSec[0] ?? null),
        last: formatDuration(valuesSec.at(-1) ?? null),
      }),
    )
    .join(' ');

  return (
    <Card>
      <Row gap="lg" canWrap style={styles.legend}>
        {series.map(({ label, color, isDashed }) => (
          <Row key={label}>
            <Svg width={22} height={10}>
              <SeriesLine points={LEGEND_POINTS} color={color} isDashed={isDashed} />
            </Svg>
            <Caption>{label}</Caption>
          </Row>
        ))}
      </Row>
      <Column gap="xs">
        <View
          accessible
          role="img"
          aria-label={summary}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          <Svg width="100%" height={CHART_HEIGHT}>
            {axisValuesSec.map((valueSec) => (
              <G key={valueSec} transform={`translate(0 ${getY(valueSec, axisRange)})`}>
                <Line x1={0} x2={plotWidth} y1={0} y2={0} stroke={colors.border} />
                <SvgText
                  transform={`translate(${width} 4)`}
                  textAnchor="end"
                  fontFamily={fonts.medium}
                  fontSize={12}
                  fill={colors.textSecondary}
                >
                  {formatDuration(valueSec)}
                </SvgText>
              </G>
            ))}
            {series.map(({ label, color, isDashed, valuesSec }) => {
              const points = getPoints(valuesSec, axisRange, plotWidth);
              return (
                <G key={label}>
                  <SeriesLine points={points} color={color} isDashed={isDashed} />
                  {points.map(({ x, y }, index) => (
                    <Circle key={index} cx={x} cy={y} r={3.5} fill={color} />
                  ))}
                </G>
              );
            })}
          </Svg>
        </View>
        <Row isSpread style={styles.dates}>
          {[chartedRoasts[0], chartedRoasts.at(-1)].map(
            (roast) => roast && <Caption key={roast.id}>{formatDate(roast.startedAt)}</Caption>,
          )}
        </Row>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 2 },
  dates: { paddingRight: AXIS_WIDTH },
});
