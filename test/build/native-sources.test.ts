import { readFileSync } from 'node:fs';

import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage } from '@ast-grep/napi';

import { runScript } from './expo-cli';

const COMMON_FUNCTIONS = [
  'acknowledgePurchase',
  'purchaseQueriedProduct',
  'queryProduct',
  'queryPurchases',
];

beforeAll(() => registerDynamicLanguage({ kotlin, swift }));

test.each([
  ['android', 'app.punctual.billing.StoreBillingModule'],
  ['apple', 'StoreBillingModule'],
])('the billing module autolinks on %s', (platform, className) => {
  const output = runScript('node_modules/expo/bin/autolinking', [
    'resolve',
    '--platform',
    platform,
    '--json',
  ]);
  const linkedModule = JSON.parse(output).modules.find(
    ({ packageName }) => packageName === 'store-billing',
  );

  expect(JSON.stringify(linkedModule)).toContain(`"${className}"`);
});

test.each([
  ['kotlin', 'android/src/main/java/app/punctual/billing/StoreBillingModule.kt', 'connect'],
  ['swift', 'ios/StoreBillingModule.swift', 'syncPurchases'],
])(
  'the %s billing source parses and defines the functions that the adapter calls',
  (language, filePath, platformFunction) => {
    const source = readFileSync(`modules/store-billing/${filePath}`, 'utf8');
    const listErrors = (text) =>
      parse(language, text)
        .root()
        .findAll({ rule: { kind: 'ERROR' } })
        .map((node) => node.text());

    expect(listErrors(source)).toEqual([]);
    expect(listErrors(source.replace('Name(', 'Name)('))).not.toEqual([]);
    expect(source.match(/(?<=AsyncFunction\(")\w+/g).sort()).toEqual(
      [...COMMON_FUNCTIONS, platformFunction].sort(),
    );
  },
);

test.each([
  ['ios/NotifeeCore/NotifeeCore+UNUserNotificationCenter.m', '(int64_t)(15 * NSEC_PER_SEC)'],
  ['ios/NotifeeCore/NotifeeCoreUtil.m', 'components.timeZone = calendar.timeZone;'],
  ['android/src/main/AndroidManifest.xml', 'android.intent.action.MY_PACKAGE_REPLACED'],
  [
    'android/src/main/java/app/notifee/core/RebootBroadcastReceiver.java',
    'ACTION_MY_PACKAGE_REPLACED',
  ],
])('the installed notification library has the patch to %s', (filePath, patchedText) => {
  expect(readFileSync(`node_modules/react-native-notify-kit/${filePath}`, 'utf8')).toContain(
    patchedText,
  );
});
