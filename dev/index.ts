import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './app-services/browserServices';
import { createPhoneServices } from './app-services/phoneServices';
import { emulatePhoneText } from './preview/emulatePhoneText';

if (Platform.OS === 'web') emulatePhoneText();
registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
