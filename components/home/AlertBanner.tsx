import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/spacing';
import { useServices } from '@/hooks/app-context';
import { useReminderCount } from '@/hooks/reminder-queries';
import { useAlertStatus } from '@/hooks/use-alert-status';
import { getAlertProblem } from '@/services/alerts/problems';

import { fixAlertProblem, PROBLEM_NOTICES } from '../alerts/alert-problems';
import { Notice } from '../ui/Notice';

export const AlertBanner = memo(function AlertBanner(): ReactNode {
  const services = useServices();
  const problem = useAlertStatus(getAlertProblem);
  const activeCount = useReminderCount({ status: 'active' });
  // A new user is asked for the permissions at the first save, not on an empty screen.
  if (!problem || (!activeCount && problem !== 'denied')) return null;

  const { actionLabel, ...notice } = PROBLEM_NOTICES[problem];
  return (
    <View testID="alert-banner" style={styles.banner}>
      <Notice
        action={{ label: actionLabel, onPress: () => fixAlertProblem(services, problem) }}
        {...notice}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});
