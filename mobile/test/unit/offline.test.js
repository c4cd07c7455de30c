import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { MAX_QUERIES_LENGTH, serializeCache } from '../../src/services/cacheSerialization';
import { startConnectivityMonitor } from '../../src/services/connectivity';
import { fakeNetInfo } from '../support/fakeNetInfo';

describe('serializeCache', () => {
  test.each([
    { sizeRatios: [0.3, 0.3, 0.3], expectedIndexes: [2, 1, 0] },
    { sizeRatios: [0.4, 0.4, 0.4], expectedIndexes: [2, 1] },
    { sizeRatios: [0.4, 0.4, 1.5], expectedIndexes: [1, 0] },
  ])(
    'of queries sized $sizeRatios, oldest first, it keeps $expectedIndexes',
    ({ sizeRatios, expectedIndexes }) => {
      const queries = sizeRatios.map((sizeRatio, index) => ({
        queryKey: [index],
        state: { dataUpdatedAt: index, data: 'x'.repeat(sizeRatio * MAX_QUERIES_LENGTH) },
      }));

      const { clientState } = JSON.parse(serializeCache({ clientState: { queries } }));

      expect(clientState.queries.flatMap((query) => query.queryKey)).toEqual(expectedIndexes);
    },
  );
});

describe('startConnectivityMonitor', () => {
  function startMonitor() {
    startConnectivityMonitor({ socketClient: { reconnectNow: jest.fn() } });
  }

  test('starting in the foreground replaces the focus state of an earlier launch', () => {
    focusManager.setFocused(false);

    startMonitor();

    expect(focusManager.isFocused()).toBe(true);
  });

  test('returning to the foreground reads the network state again', () => {
    startMonitor();
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange('active');

    expect(fakeNetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
