import { ExpoRoot } from 'expo-router';
import { ServicesContext } from './context/ServicesContext';

const routeContext = require.context('./app');

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
