import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import appConfig from '@/app.json';

import { GroupRow } from '../ui/GroupRow';
import { RowGroup } from '../ui/RowGroup';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { AlertSettings } from './AlertSettings';
import { AppearanceSettings } from './AppearanceSettings';
import { BackupSettings } from './BackupSettings';
import { PreferenceSwitch } from './PreferenceSwitch';
import { ProSettings } from './ProSettings';

export function SettingsScreen(): ReactNode {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScrollView>
        <AppearanceSettings />
        <AlertSettings />
        <BackupSettings />
        <ProSettings />
        <RowGroup title="About">
          <PreferenceSwitch
            preference="analyticsEnabled"
            icon="bar-chart-2"
            label="Share performance data"
            detail="This version sends nothing, on or off"
          />
          <GroupRow
            icon="shield"
            label="Privacy policy"
            onPress={() => router.navigate('/privacy')}
          />
          <GroupRow icon="info" label="Version" detail={appConfig.expo.version} />
        </RowGroup>
      </ScrollView>
    </Screen>
  );
}
