import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { createPhonePorts } from './src/phone/phone-ports';
import { App } from './src/shell/app';
import { createEnglishTranslator } from './src/text/translator';

const ports = createPhonePorts();
const translator = createEnglishTranslator();

registerRootComponent(() => createElement(App, { ports, translator }));
