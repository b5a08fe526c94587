import { AppRegistry } from 'react-native';
import { registerApp } from './src/app/registerApp';
import { phoneScreenServices } from './src/device/phoneScreenServices';
import { phoneServices } from './src/device/phoneServices';

const runtime = registerApp(phoneServices(), phoneScreenServices);

// Android starts this task when a trip has ended and there is a network.
AppRegistry.registerHeadlessTask('TripSync', () => runtime.wake);
