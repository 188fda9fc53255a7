import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/constants/spacing';
import { useServices } from '@/hooks/app-context';
import { useStoredSettings } from '@/hooks/settings-queries';
import { createStyleHook } from '@/hooks/theme-provider';
import { savePreferences } from '@/services/settings';

import { GroupRow, type GroupRowProps } from '../ui/GroupRow';
import { reportFailure } from '../ui/toast';

interface PreferenceSwitchProps extends Pick<GroupRowProps, 'icon' | 'label' | 'detail'> {
  preference: 'materialYou' | 'analyticsEnabled';
}

/** The whole row is the switch, so the track and thumb are only drawn. */
export function PreferenceSwitch({ preference, ...rowProps }: PreferenceSwitchProps): ReactNode {
  const styles = useStyles();
  const services = useServices();
  const isChecked = useStoredSettings()[preference];
  return (
    <GroupRow
      isChecked={isChecked}
      accessory={
        <View style={[styles.track, isChecked && styles.checkedTrack]}>
          <View style={[styles.thumb, isChecked && styles.checkedThumb]} />
        </View>
      }
      onPress={() =>
        savePreferences(services, { [preference]: !isChecked }).catch(
          reportFailure('Couldn’t save the setting'),
        )
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: {
    width: 52,
    height: 32,
    justifyContent: 'center',
    borderRadius: RADII.round,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surfaceVariant,
  },
  checkedTrack: {
    alignItems: 'flex-end',
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  thumb: {
    width: 16,
    height: 16,
    marginHorizontal: 6,
    borderRadius: RADII.round,
    backgroundColor: colors.outline,
  },
  checkedThumb: { width: 24, height: 24, marginHorizontal: 2, backgroundColor: colors.onPrimary },
}));
