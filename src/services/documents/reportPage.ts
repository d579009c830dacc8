import Mustache from 'mustache';
import {type DateRange, formatIstDate, getDayStartMs} from '../../../domain/istDate';
import type {Language} from '../../../domain/language';
import type {Organization} from '../../../domain/organization';
import {getTranslator} from '../../i18n';
import {colors, receiptPalettes} from '../../theme';
import type {HtmlDocument} from './printDocument';

const A4_PORTRAIT = {widthPoints: 595, heightPoints: 842};

interface ReportPage {
  organization: Pick<Organization, 'name' | 'addressLines' | 'regNo' | 'receiptDesign'>;
  /** A `data:` URI. */
  logoUri?: string | null;
  language: Language;
  title: string;
  subtitle?: string;
  /** A Mustache template. It can use `h2`, tables and the classes that `buildCss` defines. */
  bodyTemplate: string;
  /** The values of `bodyTemplate`. */
  view: object;
}

const HEADER_TEMPLATE = `<header>
  {{#logoUri}}<img src="{{logoUri}}" alt="">{{/logoUri}}
  <h1>{{name}}</h1>
  <p>{{address}}</p>
  <p>{{registration}}</p>
</header>
<p class="title">{{title}}</p>
<p class="subtitle">{{subtitle}}</p>`;

function buildCss({receiptDesign}: ReportPage['organization']): string {
  const {foreground, background} = receiptPalettes[receiptDesign.color];
  return `
@page { margin: 36pt 0; }
body { width: ${A4_PORTRAIT.widthPoints}pt; padding: 0 36pt; font-size: 10pt; line-height: 1.5; color: ${colors.text}; }
header { padding-bottom: 8pt; border-bottom: 2.5pt double; text-align: center; color: ${foreground}; }
header img { display: block; height: 44pt; margin: 0 auto 4pt; }
h1 { font-size: 20pt; line-height: 1.4; }
h2 { margin: 16pt 0 4pt; font-size: 11.5pt; font-weight: 600; color: ${foreground}; page-break-after: avoid; }
.title { margin-top: 12pt; font-size: 14pt; font-weight: 600; text-align: center; }
.subtitle { margin-bottom: 12pt; text-align: center; color: ${colors.label}; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .unbroken, .signatures { page-break-inside: avoid; }
th, td { padding: 3pt 6pt; border-bottom: 0.75pt solid ${colors.border}; text-align: left; vertical-align: top; }
td { word-break: break-word; }
th { border-bottom-color: ${foreground}; font-weight: 600; color: ${foreground}; background: ${background}; }
.number { text-align: right; }
.number, .nowrap { white-space: nowrap; }
.total td { border-top: 1.5pt solid ${foreground}; border-bottom: 0; font-weight: 600; }
.muted { color: ${colors.secondaryText}; }
.cancelled { color: ${colors.error}; }
.signatures { display: flex; justify-content: flex-end; padding-top: 48pt; }
.signatures > * { width: 30%; margin-left: 5%; padding-top: 3pt; border-top: 0.75pt solid; text-align: center; }
.signatures > :first-child { margin-left: 0; }`;
}

/** A range of one day is a single date. */
export function formatDateRange({startKey, endKey}: DateRange): string {
  return [...new Set([startKey, endKey])].map(dateKey => formatIstDate(getDayStartMs(dateKey))).join(' – ');
}

/** Lays out an A4 document of any length under the organization's letterhead. */
export function renderReportPage(page: ReportPage): HtmlDocument {
  const {organization, logoUri, language, title, subtitle} = page;
  const {name, addressLines, regNo} = organization;
  const headerHtml = Mustache.render(HEADER_TEMPLATE, {
    logoUri,
    name,
    address: addressLines.join(', '),
    registration: regNo && getTranslator(language)('receipt.print.registration', {regNo}),
    title,
    subtitle,
  });
  return {
    ...A4_PORTRAIT,
    language,
    title,
    heading: name,
    css: buildCss(organization),
    bodyHtml: headerHtml + Mustache.render(page.bodyTemplate, page.view),
  };
}
