import { getLogoDataUri } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import { buildUpiUri } from '../../domain/upi';
import { buildQrPath } from '../../lib/qr-code';
import { formatDate } from '../../text/format-date';
import { joinDetails } from '../../text/format-text';
import type { Translator } from '../../text/translator';
import { formatCell } from '../format-cell';
import type { Letterhead } from '../letterhead';
import type { Figure, Report, Table } from '../report';
import { type Markup, markup } from './markup';
import { renderTable } from './render-table';
import { renderPageNumberStyle, STYLESHEET } from './stylesheet';

function renderHeader({ title, period }: Report, { business, detailLines, logo }: Letterhead): Markup {
  return markup`<header>
    ${logo && markup`<img alt="" src="${getLogoDataUri(logo)}">`}
    <div class="business"><strong>${business.name}</strong>${detailLines.map((line) => markup`<p>${line}</p>`)}</div>
    <div class="title"><h1>${title}</h1><p>${period}</p></div>
  </header>`;
}

function renderSummary(t: Translator, { subject, headline, subheadline, figures }: Report, currency: Currency): Markup {
  const formatFigure = ({ cell }: Figure): string => formatCell(t, cell, currency, 'document');
  return markup`<section class="summary">
    <div>
      ${subject ? markup`<div class="subject"><strong>${subject.name}</strong><p>${subject.details}</p></div>` : null}
      ${headline ? markup`<div class="headline"><p>${headline.label}</p><strong>${formatFigure(headline)}</strong></div>` : null}
      ${subheadline ? markup`<div class="subheadline"><p>${subheadline.label}</p><strong>${formatFigure(subheadline)}</strong></div>` : null}
    </div>
    <dl>${figures.map((figure) => markup`<div><dt>${figure.label}</dt><dd>${formatFigure(figure)}</dd></div>`)}</dl>
  </section>`;
}

function renderUpiPayment(t: Translator, report: Report, { business, currency }: Letterhead): Markup | null {
  const amount = report.payableAmount ?? 0;
  const uri = buildUpiUri(business, report.acceptsPartPayment ? 0 : amount);
  if (uri === null || amount <= 0) return null;
  const { path, size } = buildQrPath(uri);
  return markup`<section class="payment">
    <svg role="img" aria-label="${t('upi.qrCode')}" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
      <path d="${path}"/>
    </svg>
    <div>
      <p>${t('upi.scanToPay')}</p>
      <strong>${formatCell(t, { kind: 'money', value: amount }, currency, 'document')}</strong>
      <p>${business.upiId}</p>
    </div>
  </section>`;
}

function renderSignatures(labels: string[]): Markup {
  return markup`<section class="signatures">${labels.map((label) => markup`<p>${label}</p>`)}</section>`;
}

/** Returns a self-contained A4 document: it has no script and loads nothing. */
export function renderDocument(t: Translator, report: Report, letterhead: Letterhead): string {
  const { title, subject, period, note = null, signatureLabels } = report;
  const { currency, preparedOn } = letterhead;
  const mainTables = report.tables.filter((table) => !table.isAppendix);
  const appendixTables = report.tables.filter((table) => table.isAppendix);
  const renderTitledTable = (table: Table): (Markup | null)[] => [
    report.tables.length > 1 && table.title !== title ? markup`<h2>${table.title}</h2>` : null,
    renderTable(t, table, currency),
  ];
  return markup`<!DOCTYPE html>
<html lang="${t.language}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${joinDetails(title, subject?.name, period)}</title>
  ${STYLESHEET}
${renderPageNumberStyle(t)}
</head>
<body>
  ${renderHeader(report, letterhead)}
  ${renderSummary(t, report, currency)}
  ${note === null ? null : markup`<p class="note">${t('common.labelledValue', { label: t('common.note'), value: note })}</p>`}
  ${mainTables.map(renderTitledTable)}
  ${renderUpiPayment(t, report, letterhead)}
  ${signatureLabels ? renderSignatures(signatureLabels) : null}
  ${appendixTables.map(renderTitledTable)}
  <footer>${joinDetails(t('document.currency', { code: currency.code }), t('document.preparation', { date: formatDate(t, preparedOn) }))}</footer>
</body>
</html>`.source;
}
