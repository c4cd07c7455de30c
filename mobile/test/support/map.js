import { fireEvent, screen } from '@testing-library/react-native';

export function findMap() {
  return screen.findByTestId('interactive-map');
}

/** Centres the interactive map on the point, at its initial zoom. */
export async function panMap({ lat, lng }) {
  const map = await findMap();
  fireEvent(map, 'regionChange', { ...map.props.initialRegion, lat, lng });
}
