import {launchChromium} from '../../dev/chromium';
import {startPreviewServer} from '../../dev/previewServer';

// Vite is ESM only, so it runs in a process of its own and sends its URL to the test.
launchChromium()
  .then(browser => startPreviewServer(browser, {port: 5300, hmr: false, watch: null}))
  .then(({url}) => process.send(url));
process.on('disconnect', () => process.exit());
