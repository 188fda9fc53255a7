import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import { logFailure } from '@/utils/log';

export function playHaptic(): void {
  impactAsync(ImpactFeedbackStyle.Medium).catch((error) => logFailure('impactAsync', error));
}
