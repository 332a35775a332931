import { getLogoDataUri } from '../../domain/business';
import type { Currency } from '../../domain/currency';
import type { Money } from '../../domain/money';
import { buildUpiUri } from '../../domain/upi';
import { buildQrPath } from '../../lib/qr-code';
import { UPI_TEXT } from '../../text/common';
import { DOCUMENT_TEXT } from '../../text/documents';
import { joinDetails } from '../../text/format-text';
import { formatCell } from '../format-cell';
import type { Letterhead } from '../letterhead';
import type { Figure, Report } from '../report';
import { type Markup, markup } from './markup';
import { renderTable } from './render-table';
import { STYLESHEET } from './stylesheet';

function renderHeader({ title, period }: Report, { business, detailLines, logo }: Letterhead): Markup {
  return markup`<header>
    ${logo && markup`<img alt="" src="${getLogoDataUri(logo)}">`}
    <div class="business"><strong>${business.name}</strong>${detailLines.map((line) => markup`<p>${line}</p>`)}</div>
    <div class="title"><h1>${title}</h1><p>${period}</p></div>
  </header>`;
}

function renderSummary({ subject, headline, figures }: Report, currency: Currency): Markup {
  const formatFigure = ({ cell }: Figure): string => formatCell(cell, currency, 'document');
  return markup`<section class="summary">
    <div>
      ${subject ? markup`<div class="subject"><strong>${subject.name}</strong><p>${subject.details}</p></div>` : null}
      ${headline ? markup`<div class="headline"><p>${headline.label}</p><strong>${formatFigure(headline)}</strong></div>` : null}
    </div>
    <dl>${figures.map((figure) => markup`<div><dt>${figure.label}</dt><dd>${formatFigure(figure)}</dd></div>`)}</dl>
  </section>`;
}

function renderUpiPayment(amount: Money, { business, currency }: Letterhead): Markup | null {
  const uri = buildUpiUri(business, amount);
  if (uri === null || amount <= 0) return null;
  const { path, size } = buildQrPath(uri);
  return markup`<section class="payment">
    <svg role="img" aria-label="${UPI_TEXT.qrCode}" viewBox="0 0 ${size} ${size}" shape-rendering="crispEdges">
      <path d="${path}"/>
    </svg>
    <div>
      <p>${UPI_TEXT.scanToPay}</p>
      <strong>${formatCell({ kind: 'money', value: amount }, currency, 'document')}</strong>
      <p>${business.upiId}</p>
    </div>
  </section>`;
}

function renderSignatures(labels: string[]): Markup {
  return markup`<section class="signatures">${labels.map((label) => markup`<p>${label}</p>`)}</section>`;
}

/** Returns a self-contained A4 document: it has no script and loads nothing. */
export function renderDocument(report: Report, letterhead: Letterhead): string {
  const { title, subject, period, payableAmount = 0, signatureLabels } = report;
  const { currency, preparedOn } = letterhead;
  const tables = report.tables.map((table) => [
    report.tables.length > 1 && table.title !== title ? markup`<h2>${table.title}</h2>` : null,
    renderTable(table, currency),
  ]);
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${joinDetails(title, subject?.name, period)}</title>
  ${STYLESHEET}
</head>
<body>
  ${renderHeader(report, letterhead)}
  ${renderSummary(report, currency)}
  ${tables}
  ${renderUpiPayment(payableAmount, letterhead)}
  ${signatureLabels ? renderSignatures(signatureLabels) : null}
  <footer>${joinDetails(DOCUMENT_TEXT.describeCurrency(currency), DOCUMENT_TEXT.describePreparation(preparedOn))}</footer>
</body>
</html>`.source;
}
