import {type HttpsFunction, onRequest} from 'firebase-functions/https';
import Mustache from 'mustache';
import {LANGUAGE_NAMES, LANGUAGES, languageSchema} from '../../../domain/language';
import {PRIVACY_POLICIES} from '../../../domain/privacyPolicy';
import {sendHtmlPage} from '../common/htmlPage';
import type {FunctionDependencies} from '../dependencies';

const LANGUAGE_LINKS = LANGUAGES.map(code => ({code, name: LANGUAGE_NAMES[code]}));

const CSS = `
nav a { display: inline-block; margin: 0 4px 8px 0; padding: 9px 12px; border-radius: 24px; background: #EFF1FF;
  text-decoration: none; }
h1 { margin: 12px 0 0; font-size: 28px; line-height: 1.4; }
h2 { margin: 16px 0 0; font-size: 20px; }
p { margin: 8px 0 16px; color: #374151; }
section { margin-top: 12px; padding: 0 16px; border: 1px solid #E5E7EB; border-radius: 12px; background: #FFFFFF; }`;

const BODY_TEMPLATE = `<nav>{{#links}}<a lang="{{code}}" href="?language={{code}}">{{name}}</a>{{/links}}</nav>
<h1>{{title}}</h1>
<p>{{summary}}</p>
{{#sections}}
<section><h2>{{heading}}</h2>{{#paragraphs}}<p>{{.}}</p>{{/paragraphs}}</section>
{{/sections}}
<section id="contact">
  <h2>{{contactHeading}}</h2>
  <p>{{contactMessage}}</p>
  <p><a href="mailto:{{supportEmail}}">{{supportEmail}}</a></p>
</section>`;

/** The privacy policy and the deletion instructions to which the store listings link. */
export function createPrivacyEndpoint({getSupportEmail}: FunctionDependencies): HttpsFunction {
  return onRequest({maxInstances: 1}, (request, response) => {
    const language = languageSchema.catch('en').parse(request.query.language);
    const policy = PRIVACY_POLICIES[language];
    sendHtmlPage(response, {
      status: 200,
      language,
      title: `${policy.title} · Saabhar`,
      css: CSS,
      bodyHtml: Mustache.render(BODY_TEMPLATE, {...policy, links: LANGUAGE_LINKS, supportEmail: getSupportEmail()}),
      isIndexable: true,
    });
  });
}
