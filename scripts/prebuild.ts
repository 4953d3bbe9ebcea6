/** Writes the native project for `android` or `ios` afresh, from app.config.ts. */
import { spawnSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';

const [platform = 'all'] = process.argv.slice(2);
const prebuild = [require.resolve('expo/bin/cli'), 'prebuild', '--clean', '--no-install', '--platform', platform];

// Expo adds itself, React and React Native to `dependencies`, which every host of the server would then install.
const manifest = readFileSync('package.json');
const { status } = spawnSync(process.execPath, prebuild, {
  stdio: 'inherit',
  env: { ...process.env, EXPO_NO_GIT_STATUS: '1' },
});
writeFileSync('package.json', manifest);
process.exitCode = status ?? 1;
