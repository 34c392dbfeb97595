import { basename } from 'node:path/posix';
import { documentNameSchema } from '@/domain/legal/legalDocuments';
import { defineHttpEndpoint } from '../runtime/httpEndpoint';
import { renderLegalPage } from './renderLegalPage';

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
