import {execFileSync} from 'node:child_process';
import firebaseConfig from '../../firebase.dev.json';

const {auth, firestore, functions} = firebaseConfig.emulators;

// This also starts a virtual device if none is connected, so it comes before adb.
execFileSync('react-native', ['run-android', '--no-packager', ...process.argv.slice(2)], {stdio: 'inherit'});

// The Firebase emulators listen only on this computer's loopback address.
for (const {port} of [auth, firestore, functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
