import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useServices, useUiDependencies } from '@/hooks/app-context';
import { useStoredSettings } from '@/hooks/settings-queries';
import { savePreferences } from '@/services/settings';
import type { ThemePreference } from '@/types/theme';

import { GroupRow } from '../ui/GroupRow';
import { layout } from '../ui/layout';
import { PillGroup, type PillOption } from '../ui/PillGroup';
import { RowGroup } from '../ui/RowGroup';
import { reportFailure } from '../ui/toast';
import { PreferenceSwitch } from './PreferenceSwitch';

const THEME_OPTIONS: PillOption<ThemePreference>[] = [
  { label: 'System', value: 'system' },
  { label: 'Light', value: 'light' },
  { label: 'Dark', value: 'dark' },
];

export function AppearanceSettings(): ReactNode {
  const services = useServices();
  const { appearance } = useUiDependencies();
  const settings = useStoredSettings();
  return (
    <RowGroup title="Appearance">
      <View>
        <GroupRow icon="moon" label="Theme" />
        <PillGroup
          label="Theme"
          options={THEME_OPTIONS}
          value={settings.theme}
          style={[layout.wrappingRow, styles.themes]}
          onChange={(theme) =>
            savePreferences(services, { theme }).catch(reportFailure('Couldn’t save the theme'))
          }
        />
      </View>
      {appearance.getDynamicColors && (
        <PreferenceSwitch
          preference="materialYou"
          icon="droplet"
          label="Material You"
          detail="Use your wallpaper’s colors"
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  themes: { marginTop: -SPACING.md, paddingLeft: 64, paddingBottom: SPACING.sm },
});
