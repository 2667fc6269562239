import { join } from 'node:path';
import { type } from 'arktype';
import { Eta } from 'eta';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LanguageField } from '../../contract/fields';
import { PAGE_PATHS } from '../../contract/pages';
import type { Language } from '../../src/domain/countries';
import { ENGLISH_TEXT, type PageText } from './text-en';
import { SPANISH_TEXT } from './text-es';

const PAGE_TEXT: Record<Language, PageText> = { es: SPANISH_TEXT, en: ENGLISH_TEXT };

const LanguageQuery = type({ language: LanguageField });

const templates = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });

export function getPageLanguage({ query }: FastifyRequest): Language {
  return LanguageQuery.allows(query) ? query.language : 'es';
}

/** Renders `templates/<templateName>.eta`, which escapes each value that it interpolates. */
export function sendPage(reply: FastifyReply, templateName: string, values: object = {}): FastifyReply {
  const language = getPageLanguage(reply.request);
  const html = templates.render(templateName, {
    ...values,
    language,
    text: PAGE_TEXT[language],
    paths: PAGE_PATHS,
  });
  return reply.type('text/html; charset=utf-8').send(html);
}
