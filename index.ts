import { registerRootComponent } from 'expo';
import { getLocales } from 'expo-localization';
import { createElement } from 'react';
import { createPhonePorts } from './src/phone/phone-ports';
import { App } from './src/shell/app';

const ports = createPhonePorts();

const phoneLanguageTags = getLocales().map((locale) => locale.languageTag);

registerRootComponent(() => createElement(App, { ports, phoneLanguageTags }));
