import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhonePorts } from './src/phone/phone-ports';
import { App } from './src/shell/app';

const ports = createPhonePorts();

registerRootComponent(() => createElement(App, { ports }));
