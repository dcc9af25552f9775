import concurrently from 'concurrently';

import { getDevPort, getDevUrl } from '../ports';

const COMMANDS = [
  {
    name: 'app',
    command: `expo start dev --web --localhost --port ${getDevPort('app')}`,
    // Expo then needs no network: no version check and no DevTools download.
    env: { BROWSER: 'none', EXPO_OFFLINE: '1', EXPO_UNSTABLE_HEADLESS: '1' },
  },
  { name: 'printer', command: 'tsx dev/printer/main.ts' },
  { name: 'api', command: 'tsx dev/server/main.ts' },
];

// `npm run dev -- app printer` starts only the named commands.
const selectedNames = process.argv.slice(2);
const commands = COMMANDS.filter(
  ({ name }) => selectedNames.length === 0 || selectedNames.includes(name),
);

console.log(`Billwren: ${getDevUrl('app')}`);
concurrently(commands, { prefixColors: 'auto', killOthersOn: ['failure'] }).result.catch(() => {
  process.exitCode = 1;
});
