import { AppRegistry } from 'react-native';
import App from './App';
import { name } from './app.json';
import { startCrashReports } from './services/native/crashReports';
import { createNativeServices } from './services/native/createNativeServices';
import { requireHttps, settings } from './services/native/settings';

const reportCrash = startCrashReports();
const services = createNativeServices({ apiUrl: requireHttps(settings.apiUrl), reportCrash });

const Trundle = () => <App services={services} />;

AppRegistry.registerComponent(name, () => Trundle);
