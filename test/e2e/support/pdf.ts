import type { Page } from '@playwright/test';
import { buildSync } from 'esbuild';

declare const unpdf: typeof import('unpdf');

/** The HTML that the app handed to the printer. */
export function getSharedHtml(page: Page) {
  return page.locator('#share-dialog iframe').getAttribute('srcdoc');
}

/** Runs in the browser, because unpdf needs built-ins that Node 20 lacks. */
async function readPdf(bytes: Uint8Array) {
  const pdf = await unpdf.getDocumentProxy(bytes);
  const { OPS } = await unpdf.getResolvedPDFJS();
  const firstPage = await pdf.getPage(1);
  const { fnArray } = await firstPage.getOperatorList();
  const [, , width, height] = firstPage.view;
  return {
    pageTexts: (await unpdf.extractText(pdf)).text.map((text) => text.replace(/\s+/g, ' ')),
    sizeInMillimetres: [width, height].map((points) => Math.round((points * 25.4) / 72)),
    imageCount: fnArray.filter((operation) => operation === OPS.paintImageXObject).length,
  };
}

/** Prints `html` to a real PDF and reads it back. Whitespace in the text is collapsed. */
export async function printPdf(page: Page, html: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(html);
  const bytes = new Uint8Array(await printPage.pdf({ preferCSSPageSize: true }));
  const { outputFiles } = buildSync({
    entryPoints: ['unpdf'],
    bundle: true,
    globalName: 'unpdf',
    write: false,
    logLevel: 'error',
  });
  await printPage.addScriptTag({ content: outputFiles[0].text });
  return printPage.evaluate(readPdf, bytes);
}
