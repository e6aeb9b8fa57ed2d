import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import type { Schemas } from '../../../services/api';
import { applyOpacity, spacing, useTheme, type Tone } from '../../../theme';
import { formatDate, formatDay } from '../../../utils/formatDates';
import { formatRupiah } from '../../../utils/formatNumbers';
import { Column, QueryView, Row, SegmentedTabs, Skeleton, Text } from '../../common';

export type ChartRange = Schemas['ChartRange'];
type ChartPoint = Schemas['ChartPoint'];

const RANGES: ChartRange[] = ['1m', '3m', '1y', 'all'];
const CHART_HEIGHT = 140;
// The space that the library keeps around its plot for axis labels, which are hidden here.
const PLOT_INSETS = { left: 10, right: 18 };

interface ChartStyleProps {
  /** Names the value for screen readers. */
  title: string;
  tone?: Tone;
  formatValue?: (value: number) => string;
}

interface ValueChartProps extends ChartStyleProps {
  query: UseQueryResult<Schemas['ValueChart']>;
  range: ChartRange;
  onRangeChange: (range: ChartRange) => void;
}

export function ValueChart({ query, range, onRangeChange, ...styleProps }: ValueChartProps) {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      <QueryView query={query} skeleton={<Skeleton height={CHART_HEIGHT + 34} />}>
        {({ points }) => <Plot key={points[0]?.date} points={points} {...styleProps} />}
      </QueryView>
      <SegmentedTabs
        options={RANGES.map((value) => ({ value, label: t(`invest.ranges.${value}`) }))}
        value={range}
        onChange={onRangeChange}
      />
    </Column>
  );
}

function Plot({
  points,
  title,
  tone = 'accent',
  formatValue = formatRupiah,
}: ChartStyleProps & { points: ChartPoint[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const [tappedIndex, setTappedIndex] = useState<number>();
  // A line needs two points, so a first day's single value is drawn level.
  const data = (points.length === 1 ? [...points, ...points] : points).map((point, index) => ({
    ...point,
    index,
  }));
  const [first, last] = [data[0], data.at(-1)];
  if (!first || !last) {
    return null;
  }
  const selected = data[tappedIndex ?? last.index] ?? last;
  const values = points.map((point) => point.value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const margin = (highest - lowest) * 0.15 || 1;
  const invisible = applyOpacity(colors.background, 0);
  const summary = t('invest.chart.summary', {
    title,
    firstValue: formatValue(first.value),
    firstDate: first.date,
    lastValue: formatValue(last.value),
    lastDate: last.date,
    lowest: formatValue(lowest),
    highest: formatValue(highest),
  });

  return (
    <View>
      <View style={styles.plot}>
        <LineChart
          data={data}
          xKey="index"
          series={[{ yKey: 'value', color: colors[tone], strokeWidth: 2.5 }]}
          width={width - 2 * spacing.gutter + PLOT_INSETS.left + PLOT_INSETS.right}
          height={CHART_HEIGHT}
          yDomain={[lowest - margin, highest + margin / 3]}
          theme={{ background: invisible, plotBackground: invisible, axis: invisible }}
          area
          areaFill={{ fromOpacity: 0.32, toOpacity: 0 }}
          showDots={false}
          activeDot={{ radius: 5, fill: colors[tone], stroke: colors.background }}
          selectedIndex={selected.index}
          interaction={{ mode: 'tap', onSelect: ({ index }) => setTappedIndex(index) }}
          labelStrategy="hide"
          formatYLabel={() => ''}
          yAxisLabelWidth={0}
          legend={false}
          accessibilityLabel={summary}
        />
      </View>
      {points.length === 1 ? (
        <Text variant="caption" color="textMuted" align="center">
          {t('invest.chart.firstDay')}
        </Text>
      ) : (
        <Row justify="space-between">
          <Column>
            <Text variant="caption" color="textMuted">
              {formatDate(first.date)}
            </Text>
            <Text variant="captionStrong" color="textSecondary">
              {formatValue(first.value)}
            </Text>
          </Column>
          <Column align="flex-end">
            <Text variant="caption" color="textMuted">
              {formatDay(selected.date)}
            </Text>
            <Text variant="captionStrong" color={tone}>
              {formatValue(selected.value)}
            </Text>
          </Column>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { marginLeft: -PLOT_INSETS.left, marginRight: -PLOT_INSETS.right },
});
