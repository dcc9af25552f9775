import { formatAddressLines } from '@/domain/address';
import { getTaxLabel } from '@/domain/countries';
import { formatDateRange } from '@/domain/periods';
import { html, renderUserText, type Html } from '@/features/pdf/page/html';

import { CATEGORY_LABELS, describeSwitchDate, getProfitLabel } from './labels';

import type { DateRange, IsoDate } from '@/domain/dates';
import type { Formatter } from '@/domain/formatter';
import type { Profile } from '@/domain/records/profile';
import type { ProfitAndLoss } from '@/domain/tax/profit-and-loss';
import type { PageContent } from '@/features/pdf/page/page-frame';

const CSS = `
  header { display: flex; justify-content: space-between; gap: 24pt; padding-bottom: 16pt; border-bottom: 2pt solid var(--accent); }
  h1 { font-size: 22pt; line-height: 1.2; color: var(--accent); white-space: nowrap; }
  .period { margin-top: 4pt; font-size: 11pt; }
  .business { text-align: right; }
  table { margin-bottom: 20pt; font-size: 10pt; }
  th, td { padding: 6pt 8pt; }
  th { padding-top: 22pt; font-size: 8pt; letter-spacing: 0.5pt; text-transform: uppercase; color: var(--muted); }
  td { border-top: 0.5pt solid var(--rule); }
  .subtotal td { font-weight: 600; border-top-color: var(--ink); }
  .result td { padding: 10pt 8pt; border: 0; font-size: 14pt; font-weight: 600; background: var(--tint); }
`;

export interface ProfitAndLossReport {
  profile: Profile;
  range: DateRange;
  /** The period's name, for the title and the file name. */
  periodName: string;
  profitAndLoss: ProfitAndLoss;
  /** The result of `findSwitchDate`. */
  switchDate: IsoDate | null;
  today: IsoDate;
}

function renderBusiness({ name, address, taxId, printsTaxId }: Profile): Html {
  const addressLines = formatAddressLines(address, {
    language: 'en',
    homeCountry: address.country,
  });
  return html`<div class="business">
    <p><strong>${renderUserText(name)}</strong></p>
    ${addressLines.map((line) => html`<p>${renderUserText(line)}</p>`)}
    ${printsTaxId && taxId !== '' && html`<p class="muted">Tax ID ${taxId}</p>`}
  </div>`;
}

function renderStatement(profitAndLoss: ProfitAndLoss, { formatMoney }: Formatter): Html {
  const { revenueMinor, expenses, expensesMinor, tripsMinor, homeOfficeMinor, profitMinor } =
    profitAndLoss;
  const renderHeading = (label: string): Html =>
    html`<tr>
      <th colspan="2">${label}</th>
    </tr>`;
  const renderLine = (label: string, amountMinor: number, className = ''): Html =>
    html`<tr class="${className}">
      <td>${label}</td>
      <td class="number">${formatMoney(amountMinor)}</td>
    </tr>`;

  const rows = [
    renderHeading('Revenue'),
    renderLine('Payments received', revenueMinor, 'subtotal'),
    renderHeading('Expenses'),
    expenses.map(({ category, netMinor }) => renderLine(CATEGORY_LABELS[category], netMinor)),
    renderLine('Total expenses', expensesMinor, 'subtotal'),
    renderHeading('Deductions'),
    renderLine('Business trips', tripsMinor),
    renderLine('Home office', homeOfficeMinor),
    renderLine('Total deductions', tripsMinor + homeOfficeMinor, 'subtotal'),
  ];
  return html`<table>
      ${rows}
    </table>
    <table>
      ${renderLine(getProfitLabel(profitMinor), profitMinor, 'result')}
    </table>`;
}

export function buildProfitAndLossPage(
  report: ProfitAndLossReport,
  formatter: Formatter,
): PageContent {
  const { profile, range, periodName, profitAndLoss, switchDate, today } = report;
  const body = html`<header>
      <div>
        <h1>Profit and loss</h1>
        <p class="period">${formatDateRange(range, formatter)}</p>
      </div>
      ${renderBusiness(profile)}
    </header>
    ${renderStatement(profitAndLoss, formatter)}
    ${switchDate !== null && html`<p><strong>${describeSwitchDate(switchDate, formatter)}</strong></p>`}
    <p class="muted">
      Prepared on ${formatter.formatDate(today)}, in ${profile.currency} and before tax on profit.
      Revenue counts on the day it was paid. Amounts exclude
      ${getTaxLabel(profile.address.country, 'middle')}, except on purchases where it cannot be
      reclaimed.
    </p>`;
  return {
    title: `Profit and loss ${periodName}`,
    language: 'en',
    style: profile.documentStyle,
    css: CSS,
    body,
  };
}
