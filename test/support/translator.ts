import { createEnglishTranslator } from '../../src/text/translator';

export const t = createEnglishTranslator();
