import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { ADD_BUTTON_CLEARANCE, SPACING } from '@/constants/spacing';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

export interface StateMessageProps {
  icon: IconName;
  title: string;
  hint: string;
  action?: ButtonProps;
}

/** An empty or error state that fills its parent. */
export function StateMessage({ icon, title, hint, action }: StateMessageProps): ReactNode {
  return (
    <ScrollView
      // With no control inside, a keyboard can scroll the message only if it takes the focus.
      tabIndex={action ? undefined : 0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <Icon name={icon} size={64} color="outline" />
      <AppText role="heading" variant="headline" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText color="onSurfaceVariant" style={layout.centeredText}>
        {hint}
      </AppText>
      {action && <Button variant="filled" {...action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    gap: SPACING.lg,
    paddingHorizontal: SPACING.xl,
    paddingTop: 72,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
});
