import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { version, extra } = Constants.expoConfig;

export const APP_VERSION = version;
export const API_URL = extra.apiUrl;
export const HAS_MAPS_KEY = extra.hasMapsKey[Platform.OS];
