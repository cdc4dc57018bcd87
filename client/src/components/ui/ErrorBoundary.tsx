import type { ErrorBoundaryProps } from 'expo-router';
import { hideAsync } from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '@/constants/colors';
import { spacing } from '@/constants/spacing';

import { ErrorView } from './ErrorView';

/** The router renders this in place of the root layout, so it cannot use the layout's providers. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => {
    void hideAsync();
  }, []);

  return (
    <View style={styles.container}>
      <ErrorView
        title="Something went wrong"
        message="Festoon couldn’t show this screen. Your events and guests are still saved."
        onRetry={retry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, padding: spacing.screen, backgroundColor: colors.canvas },
});
