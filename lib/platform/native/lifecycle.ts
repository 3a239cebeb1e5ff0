import { AppState } from 'react-native';

import type { AppLifecycle } from '../types';

export const appLifecycle: AppLifecycle = {
  isInForeground: () => AppState.currentState === 'active',

  subscribe(listener) {
    let wasInForeground = appLifecycle.isInForeground();
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS passes through `inactive` on its way to the background.
      if ((state === 'active') === wasInForeground) return;
      wasInForeground = !wasInForeground;
      listener(wasInForeground);
    });
    return () => subscription.remove();
  },
};
