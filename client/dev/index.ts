import '@expo/metro-runtime';
import { Platform } from 'react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- The native services throw when a browser evaluates them. */
if (Platform.OS === 'web') require('./browser/start');
else require('./startOnPhone');
