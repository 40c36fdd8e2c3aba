import { registerRootComponent } from 'expo';
import { createElement, Fragment } from 'react';
import { device } from './device';
import { loadEngines } from './loadEngines';
import { DevPanel } from './panel/DevPanel';
import './screensBehind.css';

// Skia must be loaded before any module that draws with it is imported.
void loadEngines().then(async () => {
  const { App } = await import('@/App');
  registerRootComponent(() =>
    createElement(
      Fragment,
      null,
      createElement(App, {
        device,
        serverUrl: process.env.EXPO_PUBLIC_SERVER_URL,
        allowsHttp: true,
      }),
      createElement(DevPanel),
    ),
  );
});
