import { readFileSync } from 'node:fs';

import { runExpo } from './expo-cli';

const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

beforeAll(
  () => runExpo('export', '--platform', 'android', '--platform', 'ios', '--source-maps'),
  900_000,
);

test.each(['android', 'ios'])(
  'the %s Hermes bundle has the real adapters and nothing from dev/ or test/',
  (platform) => {
    const { bundle } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')).fileMetadata[
      platform
    ];
    const { sources } = JSON.parse(readFileSync(`dist/${bundle}.map`, 'utf8'));

    expect(readFileSync(`dist/${bundle}`).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    expect(sources).toEqual(
      expect.arrayContaining([
        '/index.ts',
        '/adapters/backup-files.ts',
        '/adapters/billing.ts',
        '/adapters/scheduler/index.ts',
        '/adapters/sqlite.ts',
        '/adapters/token-store.ts',
        `/adapters/DateTimePicker.${platform}.tsx`,
        '/modules/store-billing/index.ts',
        '/node_modules/react-native-notify-kit/dist/NotifeeApiModule.js',
      ]),
    );
    expect(
      sources.filter((source) =>
        /^\/(dev|test|bench|node_modules\/react-native-web)\//.test(source),
      ),
    ).toEqual([]);
  },
);
