import type {HttpsFunction} from 'firebase-functions/https';
import Mustache from 'mustache';
import type {Language} from '../../../domain/language';

export interface HtmlPage {
  status: number;
  language: Language;
  title: string;
  /** Markup in which users' text is already escaped. */
  bodyHtml: string;
  /** Must hold no text from users. */
  css?: string;
  isIndexable?: boolean;
}

const PAGE_TEMPLATE = `<!DOCTYPE html>
<html lang="{{language}}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{{title}}</title>
<style>
* { box-sizing: border-box; }
body { max-width: 680px; margin: 0 auto; padding: 24px 16px; font: 16px/1.6 system-ui, sans-serif; color: #111827;
  background: #F9FAFB; overflow-wrap: anywhere; }
a, footer { color: #1600FF; }
footer { margin-top: 24px; font-size: 20px; font-weight: 700; text-align: center; }
{{{css}}}
</style>
</head>
<body>
<main>{{{bodyHtml}}}</main>
<footer lang="en">saabhar</footer>
</body>
</html>`;

/** Sends a self-contained page that loads nothing and runs no script. */
export function sendHtmlPage(response: Parameters<HttpsFunction>[1], page: HtmlPage): void {
  response
    .status(page.status)
    .set({
      'Cache-Control': 'no-store',
      'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
      'Referrer-Policy': 'no-referrer',
      'X-Content-Type-Options': 'nosniff',
      'X-Robots-Tag': page.isIndexable ? 'all' : 'noindex, nofollow',
    })
    .send(Mustache.render(PAGE_TEMPLATE, page));
}
