import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';

import { MAX_TITLE_LENGTH } from '@/constants/limits';
import { SPACING } from '@/constants/spacing';
import { useStoredSettings } from '@/hooks/settings-queries';

import { IconButton } from '../ui/IconButton';
import { layout } from '../ui/layout';
import { Screen } from '../ui/Screen';
import { ScreenHeader } from '../ui/ScreenHeader';
import { StateMessage } from '../ui/StateMessage';
import { TextField } from '../ui/TextField';
import { SearchResults } from './SearchResults';

export function SearchScreen(): ReactNode {
  const { isPro } = useStoredSettings();
  const [text, setText] = useState('');
  const searchText = text.trim();
  if (!isPro) return <Redirect href="/paywall?feature=search" />;

  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <Screen>
        <ScreenHeader
          title="Search"
          leadingButton={<IconButton icon="arrow-left" label="Back" onPress={router.back} />}
        />
        <View style={styles.field}>
          <TextField
            label="Search reminders"
            isLabelHidden
            placeholder="Title, notes or tag"
            autoFocus
            autoCapitalize="none"
            enterKeyHint="search"
            maxLength={2 * MAX_TITLE_LENGTH}
            value={text}
            onChangeText={setText}
          />
        </View>
        {searchText ? (
          <SearchResults searchText={searchText} />
        ) : (
          <StateMessage
            icon="search"
            title="Find a reminder"
            hint="Search covers active and completed reminders."
          />
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
