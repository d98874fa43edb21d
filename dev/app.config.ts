import type { ExpoConfig } from 'expo/config';

import appJson from '../mobile/app.json' with { type: 'json' };

// Expo resolves asset paths against the project that it runs, which here is dev/.
const appConfig: ExpoConfig = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('./assets/', '../mobile/assets/'),
);

export default {
  ...appConfig,
  name: 'Keelson Dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...appConfig.ios, bundleIdentifier: 'app.keelson.dev' },
  android: {
    ...appConfig.android,
    package: 'app.keelson.dev',
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
  web: { output: 'single', favicon: '../mobile/assets/splash-icon.png' },
  // Route types are generated in mobile/, which holds the route files.
  experiments: { ...appConfig.experiments, typedRoutes: false },
} satisfies ExpoConfig;
