import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import App from './src/App';
import { createHouseAdProvider } from './src/components/ads/createHouseAdProvider';
import { createNativeServices } from './src/services/native/createNativeServices';
import { getRelayUrl } from './src/services/native/relayUrl';
import { createRelayClient } from './src/services/relayClient/createRelayClient';

const nativeServices = createNativeServices();
const { getDeviceId } = nativeServices.deviceInfo;
const services = {
  ...nativeServices,
  ...createRelayClient({ baseUrl: getRelayUrl(), getDeviceId }),
  adProvider: createHouseAdProvider(),
};

function PhoneApp() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => PhoneApp);
