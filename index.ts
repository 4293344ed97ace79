import { registerRootComponent } from 'expo';
import { createElement, type ReactElement } from 'react';

import { App } from './App';
import { createDeviceServices } from './services/device/deviceServices';

const services = createDeviceServices();

function Root(): ReactElement {
  return createElement(App, { services });
}

registerRootComponent(Root);
