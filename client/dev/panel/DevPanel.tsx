import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';

import type { DevSettingsStore } from '../standIns/settings';
import { ALL_SETTING_NAMES, SETTING_OPTIONS, type SettingName } from './settingOptions';

interface DevPanelProps {
  settingsStore: DevSettingsStore;
  settingNames?: SettingName[];
}

export function DevPanel({ settingsStore, settingNames = ALL_SETTING_NAMES }: DevPanelProps): ReactElement | null {
  const settings = useStore(settingsStore);
  const [isOpen, setIsOpen] = useState(false);
  if (!settings.isPanelEnabled) return null;

  return (
    <View style={styles.container}>
      <Pressable role="button" aria-label="Dev panel" onPress={() => setIsOpen(!isOpen)} style={styles.handle}>
        <Text style={styles.handleText}>{isOpen ? '›' : '‹'}</Text>
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
          {settingNames.map((name) => (
            <View key={name} role="radiogroup" aria-label={SETTING_OPTIONS[name].label} style={styles.options}>
              <Text style={styles.label}>{SETTING_OPTIONS[name].label}</Text>
              {SETTING_OPTIONS[name].values.map((value) => (
                <Pressable
                  key={String(value)}
                  role="radio"
                  aria-checked={settings[name] === value}
                  onPress={() => settingsStore.setState({ [name]: value })}
                >
                  <Text style={[styles.option, settings[name] === value && styles.selectedOption]}>
                    {String(value ?? 'system')}
                  </Text>
                </Pressable>
              ))}
            </View>
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '15%',
    right: 0,
    maxHeight: '70%',
    flexDirection: 'row',
    pointerEvents: 'box-none',
  },
  handle: {
    width: 16,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: '#0A60D6',
  },
  handleText: { color: '#FFF', fontSize: 16 },
  panel: { width: 280, backgroundColor: '#F2F2F7' },
  panelContent: { padding: 12, gap: 12 },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  label: { width: '100%', color: '#111', fontSize: 12, fontWeight: '700' },
  option: { padding: 8, borderRadius: 8, backgroundColor: '#DCDCE2', color: '#111', fontSize: 12 },
  selectedOption: { backgroundColor: '#0A60D6', color: '#FFF' },
});
