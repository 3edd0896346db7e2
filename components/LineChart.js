import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Line, Polygon, Polyline } from 'react-native-svg';

import { colors, spacing } from '../styles/theme';
import { createChartScale, createDateLabels } from '../utils/chartScale';
import Text from './Text';

const DOT_RADIUS = 4;
const LABEL_HEIGHT = 16;
const DATE_LABEL_WIDTH = 60;

const STROKES = {
  actual: { strokeWidth: 2.5 },
  projection: { strokeWidth: 2, strokeDasharray: '3 5' },
  reference: { strokeWidth: 1 },
};

function Series({ points, variant, color, hasArea = variant === 'actual', scale }) {
  const positions = points.map(({ date, value }) => [scale.getX(date), scale.getY(value)]);
  const [firstX] = positions[0];
  const [lastX, lastY] = positions.at(-1);
  const zeroY = scale.getY(0);
  return (
    <G>
      {hasArea && (
        <Polygon
          points={[[firstX, zeroY], ...positions, [lastX, zeroY]].join(' ')}
          fill={colors[color]}
          fillOpacity={0.14}
        />
      )}
      <Polyline
        points={positions.join(' ')}
        fill="none"
        stroke={colors[color]}
        strokeLinecap="round"
        strokeLinejoin="round"
        {...STROKES[variant]}
      />
      {variant === 'actual' && <Circle cx={lastX} cy={lastY} r={DOT_RADIUS} fill={colors[color]} />}
    </G>
  );
}

// The summary carries the chart at large text sizes, where scaled labels would overlap.
function ChartLabel(textProps) {
  return <Text variant="chip" color="textSecondary" allowFontScaling={false} {...textProps} />;
}

/** Sits above a level line at `labelSide`, and under the end of a rising one. */
function SeriesLabel({ label, labelSide = 'left', points, scale }) {
  const startY = scale.getY(points[0].value);
  const endY = scale.getY(points.at(-1).value);
  const position =
    startY === endY
      ? { [labelSide]: DOT_RADIUS, top: startY - LABEL_HEIGHT - 2 }
      : { right: DOT_RADIUS, top: endY + (startY - endY) / 4 + spacing.xs };
  return <ChartLabel style={[styles.seriesLabel, position]}>{label}</ChartLabel>;
}

function DateAxis({ startDate, endDate, width }) {
  const labels = createDateLabels(startDate, endDate, width);
  const lastIndex = labels.length - 1;
  return (
    <View style={styles.axis}>
      <ChartLabel>{labels[0]}</ChartLabel>
      {labels.slice(1, lastIndex).map((label, index) => (
        <ChartLabel
          key={index}
          align="center"
          style={[styles.innerDateLabel, { left: `${(100 * (index + 1)) / lastIndex}%` }]}
        >
          {label}
        </ChartLabel>
      ))}
      <ChartLabel>{labels[lastIndex]}</ChartLabel>
    </View>
  );
}

/**
 * Draws `series` from `startDate` to `endDate`, later ones on top. A screen reader reads `summary`
 * instead. A series is {points: [{date, value}], variant, color, label?, labelSide?, hasArea?}:
 * `variant` is a key of STROKES and `color` a key of `colors`. One without points is left out.
 */
export default function LineChart({ summary, startDate, endDate, series, height = 128 }) {
  const [width, setWidth] = useState(0);
  const drawnSeries = series.filter(({ points }) => points.length > 0);
  const values = drawnSeries.flatMap(({ points }) => points.map(({ value }) => value));
  const scale = createChartScale({ startDate, endDate, values, width, height, inset: DOT_RADIUS });
  const zeroY = scale.getY(0);

  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        {width > 0 && (
          <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
            <Line x1={0} x2={width} y1={zeroY} y2={zeroY} stroke={colors.track} />
            {drawnSeries.map((seriesProps, index) => (
              <Series key={index} {...seriesProps} scale={scale} />
            ))}
          </Svg>
        )}
        {drawnSeries
          .filter(({ label }) => label)
          .map((seriesProps) => (
            <SeriesLabel key={seriesProps.label} {...seriesProps} scale={scale} />
          ))}
      </View>
      <DateAxis startDate={startDate} endDate={endDate} width={width} />
    </View>
  );
}

const styles = StyleSheet.create({
  // The top padding holds the label of a level line at the highest value.
  chart: { gap: 2, paddingTop: LABEL_HEIGHT, marginHorizontal: -DOT_RADIUS },
  seriesLabel: { position: 'absolute' },
  axis: { flexDirection: 'row', justifyContent: 'space-between', marginHorizontal: DOT_RADIUS },
  innerDateLabel: {
    position: 'absolute',
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
  },
});
