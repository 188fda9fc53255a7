import type { BackupFiles, SystemAppearance, TokenStore } from '@/types/dependencies';
import type { RegionalSettings } from '@/types/settings';
import { createStore } from '@/utils/store';

const { locale, timeZone, hour12 } = new Intl.DateTimeFormat(undefined, {
  hour: 'numeric',
}).resolvedOptions();

/** Starts from the browser's locale. The panel and the tests change it as a phone's owner would. */
export const regionalSettings = createStore<RegionalSettings>({
  locale,
  timezone: timeZone,
  uses24HourClock: !hour12,
  firstWeekday: new Intl.Locale(locale).getWeekInfo().firstDay % 7,
});

export const getRegionalSettings = regionalSettings.getValue;

export const appearance: SystemAppearance = {
  applyTheme(preference) {
    document.documentElement.style.colorScheme =
      preference === 'system' ? 'light dark' : preference;
  },
  getDynamicColors: null,
};

export const tokenStore: TokenStore = {
  saveToken: async (token) => localStorage.setItem('punctual-dev:token', token),
  deleteToken: async () => localStorage.removeItem('punctual-dev:token'),
};

export const backupFiles: BackupFiles = {
  async shareFile(fileName, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
    URL.revokeObjectURL(href);
  },
  pickFile: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
      input.onchange = input.oncancel = () => {
        const file = input.files?.[0];
        input.remove();
        resolve(
          file
            ? {
                byteCount: file.size,
                readBytes: async () => new Uint8Array(await file.arrayBuffer()),
              }
            : null,
        );
      };
      document.body.appendChild(input).click();
    }),
};

export function playHaptic(): void {
  if (navigator.userActivation.hasBeenActive) navigator.vibrate(10);
}
