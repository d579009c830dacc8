import Mustache from 'mustache';
import QRCode from 'qrcode';
import type {DocumentImages} from './documentImages';
import {EMBLEM} from './emblem';
import type {HtmlDocument} from './printDocument';
import {buildReceiptCss} from './receiptCss';
import {A5_LANDSCAPE, selectTypography} from './receiptLayout';
import type {ReceiptViewModel} from './receiptViewModel';

const FIELD_TEMPLATE = `{{#prefix}}<p class="label">{{.}}</p>{{/prefix}}
<p class="value">{{value}}</p>
{{#suffix}}<p class="label">{{.}}</p>{{/suffix}}`;

const RECEIPT_TEMPLATE = `<div class="perforation"></div>
<div class="frame">
  <header>
    {{#logoUri}}<img class="logo" src="{{.}}" alt="">{{/logoUri}}
    {{^logoUri}}
    <svg class="logo" viewBox="{{emblem.viewBox}}">
      <path d="{{emblem.path}}" fill="none" stroke="currentColor" stroke-width="{{emblem.strokeWidth}}"/>
    </svg>
    {{/logoUri}}
    <div class="letterhead">
      <p>{{invocation}}</p>
      <h1>{{orgName}}</h1>
      {{#headerLines}}<p>{{.}}</p>{{/headerLines}}
    </div>
  </header>
  <div class="row">
    <div class="field serial">{{#number}}{{>field}}{{/number}}</div>
    <p class="title">{{title}}</p>
    <div class="field date">{{#date}}{{>field}}{{/date}}</div>
  </div>
  <div class="row"><div class="field">{{#donor}}{{>field}}{{/donor}}</div></div>
  <div class="row"><div class="field">{{#amountInWords}}{{>field}}{{/amountInWords}}</div></div>
  <div class="row">
    <div class="field">{{#purpose}}{{>field}}{{/purpose}}</div>
    <div class="field payment">{{#payment}}{{>field}}{{/payment}}</div>
  </div>
  <footer>
    <div class="row">
      <div class="column">
        <div class="amount-box"><p class="rupee-sign">₹</p><p class="amount">{{amount}}</p></div>
        <p class="note">{{amountNote}}</p>
      </div>
      <div class="qr-code">{{{qrCodeSvg}}}<p class="note">{{verification.label}}</p></div>
      <div class="column">
        <div class="signature">
          {{#signatureUri}}<img src="{{.}}" alt="">{{/signatureUri}}
          <p class="collector">{{collectorName}}</p>
          <p class="note">{{signatureLabel}}</p>
        </div>
      </div>
    </div>
    {{#statusNote}}<p class="note status">{{.}}</p>{{/statusNote}}
    {{#footerNote}}<p class="note">{{.}}</p>{{/footerNote}}
  </footer>
</div>
{{#watermark}}<div class="watermark">{{.}}</div>{{/watermark}}`;

/** Lays out a receipt on one A5 landscape page. */
export async function renderReceiptPage(viewModel: ReceiptViewModel, images: DocumentImages): Promise<HtmlDocument> {
  const {language, title, number, orgName, palette, verification} = viewModel;
  const qrCodeSvg =
    verification &&
    (await QRCode.toString(verification.url, {type: 'svg', margin: 0, color: {light: palette.background}}));
  return {
    ...A5_LANDSCAPE,
    language,
    title: `${title} ${number.value}`,
    heading: orgName,
    css: buildReceiptCss(palette, selectTypography(viewModel)),
    bodyHtml: Mustache.render(
      RECEIPT_TEMPLATE,
      {...viewModel, ...images, qrCodeSvg, emblem: EMBLEM},
      {field: FIELD_TEMPLATE},
    ),
  };
}
