import {buildSync} from 'esbuild';
import {exitAfter, FUNCTIONS_BUILD_OPTIONS, spawnEmulators} from './emulators';
import {requirePrerequisites} from './prerequisites';

requirePrerequisites();
buildSync(FUNCTIONS_BUILD_OPTIONS);
exitAfter(spawnEmulators('emulators:start'));
