import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { RouteView } from '../ui/RouteView';

const SECTIONS = {
  'Your reminders stay with you':
    'Punctual has no accounts and no server. It stores your reminders and settings on your phone and collects no personal data.',
  Backups:
    'An exported file holds your reminders as readable text and goes only where you send it. An iPhone’s own backup can also include the app’s data.',
  Purchases:
    'Google Play or the App Store handles payment. Punctual keeps only the store’s purchase token, on your phone.',
  'Performance data':
    'This version sends none. A later one may share anonymous performance and error events if the setting is on, and never the text of a reminder.',
  'Deleting your data': 'Uninstalling the app deletes your reminders from the phone.',
};

export function PrivacyNotice(): ReactNode {
  return (
    <RouteView>
      <Dialog
        title="Privacy policy"
        isTextOnly
        footer={<Button label="Close" onPress={router.back} />}
        onDismiss={router.back}
      >
        {Object.entries(SECTIONS).map(([heading, text]) => (
          <View key={heading}>
            <AppText role="heading" aria-level={2} variant="label" color="primary">
              {heading}
            </AppText>
            <AppText variant="detail">{text}</AppText>
          </View>
        ))}
      </Dialog>
    </RouteView>
  );
}
