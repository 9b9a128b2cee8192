import '@/polyfills';

import { registerRootComponent } from 'expo';
import { createElement, lazy, Suspense, type ComponentType } from 'react';
import { Platform } from 'react-native';

import { createBrowserRoot } from './browser/createBrowserRoot';

import '../global.css';

async function createRoot(): Promise<ComponentType> {
  if (Platform.OS === 'web') return createBrowserRoot();
  // Imported on demand, because the device services throw on import in a browser.
  const { createPhoneRoot } = await import('./phone/createPhoneRoot');
  return createPhoneRoot();
}

const Root = lazy(async () => ({ default: await createRoot() }));

registerRootComponent(() => createElement(Suspense, null, createElement(Root)));
