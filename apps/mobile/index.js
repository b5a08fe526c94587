import { AppRegistry } from 'react-native';
import { registerApp } from './src/app/registerApp';
import { phoneServices } from './src/device/phoneServices';

const runtime = registerApp(phoneServices());

// Android starts this task when a trip has ended and there is a network.
AppRegistry.registerHeadlessTask('TripSync', () => runtime.wake);
