import { A4_PAGE } from '../../lib/paper';
import type { Translator } from '../../text/translator';
import { markup, type Markup } from './markup';

// Only system fonts are used: they cover Indic scripts, and a linked font can print blank.
export const STYLESHEET = markup`<style>
@page {
  size: A4;
  margin: ${A4_PAGE.margin}pt;
  @bottom-right {
    font: 8pt Roboto, sans-serif;
    color: #52666d;
  }
}
@media screen { body { padding: ${A4_PAGE.margin}pt; } }

:root { --text: #10242b; --muted: #52666d; --line: #dae3e6; --primary: #0a5866; --soft: #edf5f7; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  font: 9pt/1.4 -apple-system, Roboto, sans-serif;
  font-variant-numeric: tabular-nums;
  color: var(--text);
  word-break: break-word;
  -webkit-text-size-adjust: 100%;
}
p, dt { color: var(--muted); }

header { display: flex; align-items: center; padding-bottom: 12pt; border-bottom: 2pt solid var(--primary); }
header img { max-width: 96pt; max-height: 52pt; margin-right: 12pt; }
.business { flex: 1; }
.business strong { font-size: 16pt; color: var(--primary); }
.title { max-width: 45%; margin-left: 16pt; text-align: right; }
h1 { font-size: 15pt; }
h2 { margin: 16pt 0 -6pt; font-size: 10.5pt; color: var(--primary); break-after: avoid; }

.summary { display: flex; align-items: flex-start; justify-content: space-between; margin-top: 14pt; }
.summary > * { width: 47%; }
.subject { margin-bottom: 10pt; }
.subject strong { font-size: 13pt; }
.headline { padding: 9pt 12pt; border-radius: 6pt; background: var(--soft); }
.headline strong { font-size: 20pt; color: var(--primary); }
.subheadline { display: flex; align-items: baseline; justify-content: space-between; padding: 6pt 12pt 0; }
.subheadline strong { font-size: 13pt; white-space: nowrap; }
.note { margin-top: 10pt; padding-left: 8pt; border-left: 2pt solid var(--primary); color: var(--text); white-space: pre-line; }
dl div { display: flex; justify-content: space-between; padding: 2.5pt 0; }
dl div + div { border-top: 0.5pt solid var(--line); }
dd { font-weight: 500; white-space: nowrap; }

table { width: 100%; margin-top: 12pt; border-spacing: 0; word-break: normal; }
.long-word { word-break: break-all; }
tr, tbody { break-inside: avoid; page-break-inside: avoid; }
th, td { padding: 4pt; text-align: left; vertical-align: top; }
th { font-size: 8pt; color: #fff; background: var(--primary); vertical-align: bottom; }
td { font-size: 8.5pt; border-top: 0.5pt solid var(--line); }
.repeated-header { display: none; }
@supports (-webkit-touch-callout: none) { .repeated-header { display: table-row-group; } }
.numeric { text-align: right; }
td.zero { color: var(--muted); }
th.numeric, td.date, td.quantity { white-space: nowrap; }
th.blank { width: 14%; }
td.blank { height: 30pt; border-left: 0.5pt solid var(--muted); border-top-color: var(--muted); }
.detail td { padding-top: 0; padding-bottom: 2.5pt; border-top: 0; font-size: 8pt; color: var(--muted); }
.detail td.text { padding-left: 12pt; }
td.text { white-space: pre-line; }
.empty { padding: 20pt; text-align: center; color: var(--muted); }
.totals { break-before: avoid; }
.totals td { font-weight: 500; background: var(--soft); }
.totals tr:last-child td { font-weight: 700; border-top: 1pt solid var(--primary); }

.payment { display: flex; align-items: center; margin-top: 12pt; break-inside: avoid; }
.payment svg { width: 96pt; height: 96pt; margin-right: 10pt; border: 0.5pt solid var(--line); border-radius: 6pt; }
.payment strong { font-size: 13pt; }
.signatures { display: flex; justify-content: space-between; padding-top: 44pt; break-inside: avoid; break-before: avoid; }
.signatures p { width: 38%; padding-top: 3pt; border-top: 0.5pt solid var(--muted); }
footer { margin-top: 10pt; font-size: 8pt; color: var(--muted); break-before: avoid; }
</style>`;

const PAGE_COUNTER = /(counter\(pages?\))/;

/** The page number is a CSS value, in which the message's text is quoted and its counters are not. */
export function renderPageNumberStyle(t: Translator): Markup {
  const content = t('document.pageNumber', { page: 'counter(page)', pageCount: 'counter(pages)' })
    .split(PAGE_COUNTER)
    .map((part) => (PAGE_COUNTER.test(part) ? part : JSON.stringify(part)));
  return { source: `<style>@page { @bottom-right { content: ${content.join(' ')}; } }</style>` };
}
