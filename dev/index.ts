import '@expo/metro-runtime';

import { Platform } from 'react-native';

import { registerApp } from '@/registerApp';

import { createBrowserServices } from './app-services/browserServices';
import { createPhoneServices } from './app-services/phoneServices';

registerApp(Platform.OS === 'web' ? createBrowserServices() : createPhoneServices());
