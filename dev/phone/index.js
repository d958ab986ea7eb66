import { AppRegistry } from 'react-native';
import App from '../../App';
import { name } from '../../app.json';
import { createNativeServices } from '../../services/native/createNativeServices';
import { settings } from '../../services/native/settings';

// Debug builds start here. They may speak plain HTTP to `npm run dev`, and report crashes to Metro.
const services = createNativeServices({
  apiUrl: settings.apiUrl || 'http://localhost:3000',
  reportCrash: console.error,
});

const DevPhone = () => <App services={services} />;

AppRegistry.registerComponent(name, () => DevPhone);
