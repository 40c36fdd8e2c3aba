import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { App } from '@/App';
import { device } from './device';

registerRootComponent(() =>
  createElement(App, { device, serverUrl: process.env.EXPO_PUBLIC_SERVER_URL }),
);
