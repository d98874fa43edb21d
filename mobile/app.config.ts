import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds the settings that differ per publisher to app.json. */
export default function createConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  return {
    ...config,
    ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID },
    android: { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_FILE },
  };
}
