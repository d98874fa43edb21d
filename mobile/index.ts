import { registerApp } from '@/registerApp';
import { deviceFiles } from '@/services/device/deviceFiles';
import { devicePush } from '@/services/device/devicePush';
import { deviceSessionStorage } from '@/services/device/deviceSessionStorage';
import { PlatformSignInButton } from '@/services/device/PlatformSignInButton';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built.');

registerApp({
  apiUrl,
  sessionStorage: deviceSessionStorage,
  SignInButton: PlatformSignInButton,
  push: devicePush,
  files: deviceFiles,
});
