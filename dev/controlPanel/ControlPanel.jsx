import { focusManager } from '@tanstack/react-query';
import { useState } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from '../../components/ui';
import { lightTheme, radii, spacing } from '../../styles/theme';
import { buildPosition, WAREHOUSE_POSITION } from '../fakeGeolocation';
import ControlGroup from './ControlGroup';
import PushControls from './PushControls';
import ScannerControls from './ScannerControls';

const PERMISSIONS = { 'Not asked': 'undetermined', Granted: 'granted', Denied: 'denied' };

const SETTINGS = [
  {
    title: 'Connection',
    stateKey: 'isOnline',
    options: { Connected: true, 'Airplane mode': false },
  },
  {
    title: 'Position',
    stateKey: 'position',
    options: {
      Warehouse: WAREHOUSE_POSITION,
      '1 km away': buildPosition(WAREHOUSE_POSITION, 1000),
      'Weak signal': buildPosition(WAREHOUSE_POSITION, 260, 150),
      Bangor: { lat: 44.8128, lng: -68.7902, accuracyMeters: 10 },
      'No fix': null,
    },
  },
  {
    title: 'Location permission',
    stateKey: 'locationPermission',
    options: { ...PERMISSIONS, Approximate: 'approximate' },
  },
  { title: 'Camera permission', stateKey: 'cameraPermission', options: PERMISSIONS },
  { title: 'Notification permission', stateKey: 'notificationPermission', options: PERMISSIONS },
];

export default function ControlPanel({ device }) {
  const [isOpen, setIsOpen] = useState(false);
  const deviceState = useStore(device.state);

  function applySetting(stateKey, value) {
    device.state.setState({ [stateKey]: value });
    // On a phone these settings change outside the app, which then returns to the foreground.
    focusManager.onFocus();
  }

  return (
    <View testID="control-panel" style={styles.container}>
      <Pressable
        role="button"
        aria-label="Preview controls"
        aria-expanded={isOpen}
        onPress={() => setIsOpen(!isOpen)}
        style={styles.handle}
      >
        <Icon name={isOpen ? 'chevron-right' : 'tune-vertical'} size={14} color="white" />
      </Pressable>
      {isOpen && (
        <ScrollView style={styles.panel} contentContainerStyle={styles.content}>
          {SETTINGS.map(({ title, stateKey, options }) => (
            <ControlGroup
              key={stateKey}
              title={title}
              actions={Object.entries(options).map(([label, value]) => ({
                label,
                isSelected: deviceState[stateKey] === value,
                onPress: () => applySetting(stateKey, value),
              }))}
            />
          ))}
          <ScannerControls device={device} />
          <PushControls device={device} />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    top: '15%',
    bottom: '15%',
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  handle: {
    paddingVertical: spacing.lg,
    borderTopLeftRadius: spacing.sm,
    borderBottomLeftRadius: spacing.sm,
    backgroundColor: lightTheme.colors.scrim,
  },
  panel: {
    width: 290,
    maxHeight: '100%',
    borderRadius: radii.input,
    backgroundColor: lightTheme.colors.background,
    boxShadow: lightTheme.shadows.floating,
  },
  content: { padding: spacing.md, gap: spacing.md },
});
