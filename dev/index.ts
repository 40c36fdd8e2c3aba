import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { device } from './device';
import { loadEngines } from './loadEngines';

// Skia must be loaded before any module that draws with it is imported.
void loadEngines().then(async () => {
  const { App } = await import('@/App');
  registerRootComponent(() =>
    createElement(App, { device, serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }),
  );
});
