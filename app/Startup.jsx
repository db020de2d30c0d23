import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_700Bold } from '@expo-google-fonts/plus-jakarta-sans/700Bold';
import { PlusJakartaSans_800ExtraBold } from '@expo-google-fonts/plus-jakarta-sans/800ExtraBold';
import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { initializeApp } from './initializeApp';

const FONTS = {
  PlusJakartaSans_500Medium,
  PlusJakartaSans_700Bold,
  PlusJakartaSans_800ExtraBold,
  MaterialDesignIcons,
};

SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen up until fonts and saved state have loaded. */
export default function Startup({ children }) {
  const device = useDevice();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [initialization, setInitialization] = useState({ isDone: false, error: null });
  const isReady = initialization.isDone && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    initializeApp(device).then(
      () => setInitialization({ isDone: true, error: null }),
      (error) => setInitialization({ isDone: false, error }),
    );
  }, [device]);

  useEffect(
    () => device.network.watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [device],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      focusManager.setFocused(appState === 'active'),
    );
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (initialization.error) throw initialization.error;
  return isReady ? children : null;
}
