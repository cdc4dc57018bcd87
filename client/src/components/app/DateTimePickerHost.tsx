import DateTimePicker from '@react-native-community/datetimepicker';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/spacing';
import { type PendingDateTimeRequest, useIosPickerStore } from '@/device/native/dateTimePicker';
import { useBottomMargin } from '@/hooks/ui/useTabBarInset';

/** Presents the iOS date and time picker. It uses a native modal, so that it also appears above an open sheet. */
export function DateTimePickerHost({ children }: PropsWithChildren): ReactElement {
  const request = useIosPickerStore((state) => state.request);
  return (
    <>
      {children}
      <Modal
        visible={request !== null}
        transparent
        animationType="fade"
        supportedOrientations={['portrait', 'landscape']}
        onRequestClose={() => request?.resolve(null)}
      >
        <SafeAreaProvider>{request && <PickerPanel key={request.mode} request={request} />}</SafeAreaProvider>
      </Modal>
    </>
  );
}

function PickerPanel({ request }: { request: PendingDateTimeRequest }): ReactElement {
  const { mode, title, timeZone, minimumDate, resolve } = request;
  const isDateMode = mode === 'date';
  // The picker shows `minimumDate` for an earlier value without reporting a change.
  const [value, setValue] = useState(
    isDateMode && minimumDate && request.value < minimumDate ? minimumDate : request.value,
  );
  const bottomMargin = useBottomMargin();

  return (
    <View style={styles.backdrop}>
      <Pressable accessible={false} onPress={() => resolve(null)} style={StyleSheet.absoluteFill} />
      <View onAccessibilityEscape={() => resolve(null)} style={[styles.panel, { paddingBottom: bottomMargin }]}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <ScrollView bounces={false} contentContainerStyle={styles.picker}>
          <DateTimePicker
            accessibilityLabel={title}
            mode={mode}
            display={isDateMode ? 'inline' : 'spinner'}
            value={value}
            minimumDate={isDateMode ? minimumDate : undefined}
            timeZoneName={timeZone}
            themeVariant="dark"
            accentColor={colors.accent}
            onValueChange={(_event, date) => setValue(date)}
          />
        </ScrollView>
        <View style={styles.actions}>
          <Button label="Cancel" variant="outline" onPress={() => resolve(null)} style={styles.action} />
          <Button label="Done" onPress={() => resolve(value)} style={styles.action} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  panel: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    maxHeight: '95%',
    gap: spacing.md,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  picker: { alignItems: 'center' },
  actions: { flexDirection: 'row', gap: spacing.md },
  action: { flex: 1 },
});
