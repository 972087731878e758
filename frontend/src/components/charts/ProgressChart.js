import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit/v2';
import { G, Rect, Text as SvgText } from 'react-native-svg';

import { useFormatters } from '../../hooks/useFormatters';
import { useAppTheme } from '../../styles';

export const CHART_HEIGHT = 144;
const BAR_RADIUS = 6;
const MIN_BAR_HEIGHT = 3;
const EARLIER_BAR_OPACITY = 0.32;
const VALUE_LABEL_GAP = 6;
// Bars scale to the largest fraction, but a small fraction must not fill the chart.
const MIN_AXIS_MAXIMUM = 0.5;

/** `buckets` are `[{label, fraction}]`, oldest first. `description` is the text alternative. */
export default function ProgressChart({ buckets, description }) {
  const { colors, typography } = useAppTheme();
  const { formatPercent } = useFormatters();
  const [width, setWidth] = useState(0);
  const { fontFamily, fontSize } = typography.caption;

  function renderBar({ bar }) {
    const height = Math.max(bar.height, MIN_BAR_HEIGHT);
    const top = bar.baselineY - height;
    return (
      <G>
        <Rect
          x={bar.x}
          y={top}
          width={bar.width}
          height={height}
          rx={Math.min(BAR_RADIUS, height / 2)}
          fill={colors.primary}
          fillOpacity={bar.dataIndex === buckets.length - 1 ? 1 : EARLIER_BAR_OPACITY}
        />
        <SvgText
          x={bar.x + bar.width / 2}
          y={top - VALUE_LABEL_GAP}
          textAnchor="middle"
          fill={colors.muted}
          fontFamily={fontFamily}
          fontSize={fontSize}
        >
          {formatPercent(bar.value)}
        </SvgText>
      </G>
    );
  }

  return (
    <View
      testID="progress-chart"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      {width > 0 && (
        <BarChart
          accessibilityLabel={description}
          // Labels can repeat ("8" in February and March), so the index is the x value.
          data={buckets.map(({ fraction }, index) => ({ index, fraction }))}
          xKey="index"
          yKey="fraction"
          yDomain={[0, Math.max(MIN_AXIS_MAXIMUM, ...buckets.map(({ fraction }) => fraction))]}
          width={width}
          height={CHART_HEIGHT}
          barWidthRatio={0.64}
          renderBar={renderBar}
          labelStrategy="show"
          formatXLabel={(index) => buckets[index].label}
          // Hidden y labels still reserve their width, unless they are empty.
          formatYLabel={() => ''}
          showYAxisLabels={false}
          showHorizontalGridLines={false}
          theme={{
            background: colors.surface,
            plotBackground: colors.surface,
            mutedText: colors.muted,
            typography: { fontFamily, axisLabelSize: fontSize },
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: CHART_HEIGHT },
});
