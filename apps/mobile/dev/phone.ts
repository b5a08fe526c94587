import { createReplayRecorder } from '@fleet/recorder/dev';
import { Alert, DevSettings } from 'react-native';
import { registerApp } from '../src/app/registerApp';
import { phoneScreenServices } from '../src/device/phoneScreenServices';
import { phoneServices } from '../src/device/phoneServices';
import { BUILT_IN_DRIVES } from './builtInDrives';
import { DEFAULT_SPEED, replay } from './replay';

const real = phoneServices();
const recorder = createReplayRecorder({
  randomUuid: () => real.recorder.randomUuid(),
  randomKey: () => real.recorder.randomKey(),
  now: real.clock.now,
  timeZone: real.phone.timeZone,
});
const services = { ...real, ...phoneScreenServices(), recorder };
const runtime = registerApp(services, () => services);

for (const { name, drive } of BUILT_IN_DRIVES) {
  DevSettings.addMenuItem(`Replay: ${name}`, () => {
    replay({ services, runtime }, drive().samples(), DEFAULT_SPEED).catch((error: Error) =>
      Alert.alert(error.message),
    );
  });
}
