import { buildPinIndex, findPinGroups } from '../../src/utils/pinClusters';

const MAP_WIDTH = 400;
const DEGREES_PER_POINT = 360 / (256 * 2 ** 10);
const REGION = {
  lat: 0,
  lng: 10,
  latSpan: MAP_WIDTH * DEGREES_PER_POINT,
  lngSpan: MAP_WIDTH * DEGREES_PER_POINT,
};

test.each([
  { xOffset: 80, yOffset: 0, expectedCount: 1 },
  { xOffset: 120, yOffset: 0, expectedCount: 2 },
  { xOffset: 0, yOffset: 30, expectedCount: 1 },
  { xOffset: 0, yOffset: 50, expectedCount: 2 },
])(
  'two pins $xOffset by $yOffset points apart form $expectedCount groups',
  ({ xOffset, yOffset, expectedCount }) => {
    const pinIndex = buildPinIndex([
      { lat: 0, lng: 10 },
      { lat: yOffset * DEGREES_PER_POINT, lng: 10 + xOffset * DEGREES_PER_POINT },
    ]);

    expect(findPinGroups(pinIndex, REGION, MAP_WIDTH)).toHaveLength(expectedCount);
  },
);
