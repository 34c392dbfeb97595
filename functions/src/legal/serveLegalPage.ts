import { basename } from 'node:path/posix';
import {
  documentNameSchema,
  LEGAL_DOCUMENT_TITLES,
  LEGAL_DOCUMENTS,
  type DocumentName,
} from '@/domain/legal/legalDocuments';
import { escapeHtml } from '@/domain/text/escapeHtml';
import type { Language } from '@/domain/users/settings';
import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import { renderWebPage } from '../runtime/renderWebPage';

const CONTACT_HEADINGS = { en: 'Operator and contact', ja: '運営者・お問い合わせ' };

/** Serves `/privacy`, `/terms` and `/guidelines`, which the stores' listings link to. */
export const serveLegalPage = defineHttpEndpoint({
  name: 'serveLegalPage',
  handle: (services, { path }, response) => {
    const name = documentNameSchema.safeParse(basename(path)).data;
    if (!name) return void response.sendStatus(404);

    const operator = { name: services.getOperatorName(), email: services.getOperatorEmail() };
    response.type('html').send(renderLegalPage(name, operator));
  },
});

interface Operator {
  name: string;
  email: string;
}

/** Renders a document in Japanese and then in English. The fragment `#en` opens the latter. */
function renderLegalPage(name: DocumentName, operator: Operator): string {
  return renderWebPage(
    `Ichizen ${LEGAL_DOCUMENT_TITLES.ja[name]} / ${LEGAL_DOCUMENT_TITLES.en[name]}`,
    `<p><a href="#en" lang="en">English</a></p>
  ${renderTranslation(name, 'ja', operator)}
  ${renderTranslation(name, 'en', operator)}`,
  );
}

function renderTranslation(name: DocumentName, language: Language, operator: Operator): string {
  const elements = LEGAL_DOCUMENTS[name][language].flatMap(({ heading, paragraphs }) => [
    `<h2>${escapeHtml(heading)}</h2>`,
    ...paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`),
  ]);
  return `<section id="${language}" lang="${language}">
    <h1>Ichizen ${LEGAL_DOCUMENT_TITLES[language][name]}</h1>
    ${elements.join('\n')}
    <h2>${CONTACT_HEADINGS[language]}</h2>
    <p>${escapeHtml(operator.name)}<br><a href="mailto:${operator.email}">${operator.email}</a></p>
  </section>`;
}
