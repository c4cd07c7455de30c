import { estimateWeeklyEarnings } from '@chairwell/common/earnings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Polyline } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { useEarningsText } from '../../hooks/useEarningsText';
import { buildBreakEvenChart, CHART_HEIGHT, CHART_WIDTH } from '../../utils/breakEvenChart';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';

function AxisLabel({ children }) {
  return (
    <Text variant="caption" color="onSurfaceVariant" style={styles.label}>
      {children}
    </Text>
  );
}

function LegendItem({ label, value, strokeProps }) {
  return (
    <Row>
      <Svg width={24} height={4}>
        <Line x1={0} x2={24} y1={2} y2={2} {...strokeProps} />
      </Svg>
      <Text variant="footnote" style={styles.legendLabel}>
        {label}
      </Text>
      {value && <Text variant="label">{value}</Text>}
    </Row>
  );
}

export function BreakEvenChart({ pair, inputs, breakEvenSales }) {
  const { t } = useTranslation('earnings');
  const { colors } = useTheme();
  const { formatAmount } = useEarningsText(pair.rentListing.currency);
  const chart = buildBreakEvenChart(pair, inputs, breakEvenSales);
  // The dash patterns distinguish the lines without relying on colour.
  const rentStroke = { stroke: colors.accent, strokeWidth: 3 };
  const commissionStroke = { stroke: colors.info, strokeWidth: 3, strokeDasharray: '9 4' };
  const salesStroke = { stroke: colors.outline, strokeWidth: 2, strokeDasharray: '2 4' };

  function renderListingLegend(listing, strokeProps) {
    const { total } = estimateWeeklyEarnings(listing, inputs).low;
    return <LegendItem label={listing.title} value={formatAmount(total)} strokeProps={strokeProps} />;
  }

  return (
    <>
      <Column
        gap="xs"
        accessible
        role="img"
        aria-label={t('breakEven.chart', { amount: formatAmount(breakEvenSales) })}
      >
        <AxisLabel>{t('comparison.total')}</AxisLabel>
        <View style={[styles.plot, { borderColor: colors.outline }]}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${CHART_WIDTH} ${CHART_HEIGHT}`}>
            <Line
              x1={chart.currentSalesX}
              x2={chart.currentSalesX}
              y1={0}
              y2={CHART_HEIGHT}
              {...salesStroke}
            />
            <Polyline points={chart.commissionPolyline} fill="none" {...commissionStroke} />
            <Polyline points={chart.rentPolyline} fill="none" {...rentStroke} />
            <Circle cx={chart.breakEvenPoint.x} cy={chart.breakEvenPoint.y} r={5} fill={colors.onSurface} />
          </Svg>
        </View>
        <Row style={styles.salesAxis}>
          <AxisLabel>{formatAmount(0)}</AxisLabel>
          <AxisLabel>{t('breakEven.salesAxis')}</AxisLabel>
          <AxisLabel>{formatAmount(chart.maxSales)}</AxisLabel>
        </Row>
      </Column>
      <Column gap="xs">
        <LegendItem
          label={t('breakEven.currentSales', { amount: formatAmount(inputs.weeklySales) })}
          strokeProps={salesStroke}
        />
        {renderListingLegend(pair.rentListing, rentStroke)}
        {renderListingLegend(pair.commissionListing, commissionStroke)}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  plot: { aspectRatio: CHART_WIDTH / CHART_HEIGHT, borderLeftWidth: 1, borderBottomWidth: 1 },
  salesAxis: { justifyContent: 'space-between' },
  label: { flexShrink: 1 },
  legendLabel: { flex: 1 },
});
