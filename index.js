import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import HouseBanner from './src/components/ads/HouseBanner/HouseBanner';
import { createNativeServices } from './src/services/native/createNativeServices';

const services = { ...createNativeServices(), adProvider: { Banner: HouseBanner } };

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
