import { resolveAlertProblem, type AlertProblem } from '@/services/alerts/problems';
import type { AlertStatus } from '@/services/alerts/state';
import type { ServiceContext } from '@/services/context';

import type { NoticeProps } from '../ui/Notice';
import { reportFailure } from '../ui/toast';

export const PROBLEM_NOTICES: Record<AlertProblem, NoticeProps & { actionLabel: string }> = {
  undetermined: {
    tone: 'error',
    icon: 'bell-off',
    message: 'You won’t get alerts until you allow notifications.',
    actionLabel: 'Allow',
  },
  denied: {
    tone: 'error',
    icon: 'bell-off',
    message: 'Notifications are off, so you won’t get alerts.',
    actionLabel: 'Open settings',
  },
  failed: {
    tone: 'error',
    icon: 'alert-triangle',
    message: 'Your phone refused to set some alerts.',
    actionLabel: 'Try again',
  },
  inexact: {
    tone: 'warning',
    icon: 'clock',
    message: 'Alerts may be late until you allow exact alarms.',
    actionLabel: 'Open settings',
  },
  silent: {
    tone: 'warning',
    icon: 'volume-x',
    message: 'Alerts are set to arrive without sound.',
    actionLabel: 'Open settings',
  },
};

export const reportSettingsFailure = reportFailure(
  'Couldn’t open the setting',
  'Look for Punctual in your phone’s Settings app.',
);

export function fixAlertProblem(
  services: ServiceContext,
  problem: AlertProblem,
): Promise<AlertStatus | undefined> {
  return resolveAlertProblem(services, problem).catch(reportSettingsFailure);
}
