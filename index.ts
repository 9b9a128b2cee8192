import '@/polyfills';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from '@/App';
import { createDeviceServices } from '@/services/device/createDeviceServices';

import './global.css';

void preventAutoHideAsync();

const services = createDeviceServices('library');

registerRootComponent(() => createElement(App, { services }));
