// Proves that the JavaScript bundles for both phones build. It needs neither platform's SDK.
import { join } from 'node:path';
import { run } from './run.mjs';
import { root } from './up-to-date.mjs';

run('npx expo export --platform android --platform ios --output-dir .expo/phone-bundles', {
  cwd: join(root, 'apps/mobile'),
  env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
