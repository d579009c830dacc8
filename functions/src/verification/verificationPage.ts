import Mustache from 'mustache';
import {formatIstDate} from '../../../domain/istDate';
import {LANGUAGES} from '../../../domain/language';
import {formatRupees} from '../../../domain/money';
import type {HtmlPage} from '../common/htmlPage';
import type {PublicReceipt} from './findPublicReceipt';
import {LABELS} from './labels';

const ICON_PATHS = {issued: 'M7 12.5l3.5 3.5 6.5-7', cancelled: 'M8 8l8 8M16 8l-8 8', notFound: 'M12 7v6M12 17v0.1'};

const CSS = `
main { max-width: 420px; margin: 0 auto; overflow: hidden; border: 1px solid #E5E7EB; border-radius: 20px; background: #FFFFFF; }
header { padding: 28px 20px 20px; text-align: center; }
.issued { color: #166534; background: #DCFCE7; }
.cancelled { color: #B91C1C; background: #FEE2E2; }
.notFound { color: #92400E; background: #FEF3C7; }
h1, p, dl, dd { margin: 0; }
h1 { font-size: 24px; }
path { fill: none; stroke: #FFFFFF; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.row { margin: 0 20px; padding: 14px 0; }
.row + .row { border-top: 1px solid #F3F4F6; }
dt { font-size: 14px; color: #6B7280; }
dd { font-size: 18px; font-weight: 600; }
.amount { font-size: 32px; line-height: 1.3; }
.cancelled + dl .amount { text-decoration: line-through; }`;

const HEADER_TEMPLATE = `<header class="{{outcome}}">
  <svg width="56" height="56" viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="12" fill="currentColor"/><path d="{{iconPath}}"/>
  </svg>
  <h1>{{title}}</h1>
  <p>{{message}}</p>
</header>`;

const DETAILS_TEMPLATE = `<dl>
  <div class="row"><dt>{{labels.organization}}</dt><dd>{{orgName}}</dd></div>
  <div class="row"><dt>{{labels.number}}</dt><dd>{{number}}</dd></div>
  <div class="row"><dt>{{labels.date}}</dt><dd>{{date}}</dd></div>
  <div class="row"><dt>{{labels.amount}}</dt><dd class="amount">{{amount}}</dd></div>
</dl>`;

const TRANSLATIONS_TEMPLATE = `{{#translations}}
<p class="row" lang="{{language}}"><strong>{{title}}</strong><br>{{message}}</p>
{{/translations}}`;

function renderHeader(outcome: keyof typeof ICON_PATHS, labels: typeof LABELS.en): string {
  return Mustache.render(HEADER_TEMPLATE, {outcome, iconPath: ICON_PATHS[outcome], ...labels[outcome]});
}

export function renderVerificationPage({
  orgName,
  language,
  number,
  issuedAt,
  amountPaise,
  status,
}: PublicReceipt): HtmlPage {
  const labels = LABELS[language];
  const details = {labels, orgName, number, date: formatIstDate(issuedAt), amount: formatRupees(amountPaise)};
  return {
    status: 200,
    language,
    // A chat keeps the title as the link's preview, so it omits the status, which can change.
    title: `${number} · ${orgName}`,
    css: CSS,
    bodyHtml: renderHeader(status, labels) + Mustache.render(DETAILS_TEMPLATE, details),
  };
}

/** There is no organization to take a language from, so the page is in all of them. */
export function renderNotFoundPage(): HtmlPage {
  const translations = LANGUAGES.filter(language => language !== 'en').map(language => ({
    language,
    ...LABELS[language].notFound,
  }));
  return {
    status: 404,
    language: 'en',
    title: LABELS.en.notFound.title,
    css: CSS,
    bodyHtml: renderHeader('notFound', LABELS.en) + Mustache.render(TRANSLATIONS_TEMPLATE, {translations}),
  };
}
