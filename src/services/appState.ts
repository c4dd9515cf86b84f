import { AppState } from 'react-native';

import type { AppStateService } from './dependencies';

export const deviceAppState: AppStateService = {
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` behind system dialogs, while the app is still on screen.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
