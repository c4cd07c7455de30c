import { estimateWeeklyEarnings } from '@chairwell/common/earnings.js';

export const CHART_WIDTH = 320;
export const CHART_HEIGHT = 160;

const CHART_PADDING = 6;
// A guarantee bends the commission line, so two points are not enough.
const SEGMENT_COUNT = 64;
const SALES_AXIS_HEADROOM = 1.3;

/** Returns the chart's geometry in a CHART_WIDTH by CHART_HEIGHT box: sales along x, and earnings along y. */
export function buildBreakEvenChart({ commissionListing, rentListing }, inputs, breakEvenSales) {
  const largestSales = Math.max(inputs.weeklySales, breakEvenSales, 1);
  const maxSales = Number((largestSales * SALES_AXIS_HEADROOM).toPrecision(2));

  function getEarnings(listing, weeklySales) {
    return estimateWeeklyEarnings(listing, { ...inputs, weeklySales }).low.total;
  }

  // Renting earns less than the commission below the break-even sales, and more above them.
  const minEarnings = getEarnings(rentListing, 0);
  const maxEarnings = getEarnings(rentListing, maxSales);

  function getPoint(listing, weeklySales) {
    const heightRatio = (maxEarnings - getEarnings(listing, weeklySales)) / (maxEarnings - minEarnings);
    return {
      x: CHART_PADDING + (weeklySales / maxSales) * (CHART_WIDTH - 2 * CHART_PADDING),
      y: CHART_PADDING + heightRatio * (CHART_HEIGHT - 2 * CHART_PADDING),
    };
  }

  function buildPolyline(listing) {
    return Array.from({ length: SEGMENT_COUNT + 1 }, (_, index) =>
      getPoint(listing, (maxSales * index) / SEGMENT_COUNT),
    )
      .map(({ x, y }) => `${x},${y}`)
      .join(' ');
  }

  return {
    maxSales,
    commissionPolyline: buildPolyline(commissionListing),
    rentPolyline: buildPolyline(rentListing),
    breakEvenPoint: getPoint(rentListing, breakEvenSales),
    currentSalesX: getPoint(rentListing, inputs.weeklySales).x,
  };
}
