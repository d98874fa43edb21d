import { registerRootComponent } from 'expo';
import { getInitialURL } from 'expo-linking';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { setApiUrl } from './api/apiClient';
import { observeConnectivity } from './api/connectivity';
import { AppRoot } from './AppRoot';
import { capturePendingLinks } from './navigation/pendingLink';
import type { AppServices } from './services/appServices';
import { restoreSession } from './session/sessionLifecycle';
import { addSessionEndListener } from './session/sessionStore';

/** Starts the app with the entry point's `services`. */
export function registerApp(services: AppServices): void {
  void preventAutoHideAsync();
  setApiUrl(services.apiUrl);
  observeConnectivity();
  addSessionEndListener(() => void services.files.eraseCachedFiles());
  const initialUrl = getInitialURL();
  void restoreSession(services.sessionStorage).then(() => capturePendingLinks(initialUrl));
  registerRootComponent(() => <AppRoot services={services} />);
}
