import formBody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import { PAGE_PATHS } from '../../contract/pages';
import type { Services } from '../services';
import type { Settings } from '../settings';
import { registerDeleteAccountPage } from './delete-account-page';
import { sendPage } from './render-page';

/** The pages run no script and load nothing. */
const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    styleSrc: ["'unsafe-inline'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
};

export function registerPageRoutes(app: FastifyInstance, services: Services, settings: Settings): void {
  const operator = { name: settings.OPERATOR_NAME, email: settings.OPERATOR_EMAIL };

  // A plugin scope keeps form parsing and browser headers off the JSON routes.
  app.register(async (pages) => {
    await pages.register(formBody);
    await pages.register(helmet, { contentSecurityPolicy: CONTENT_SECURITY_POLICY });
    pages.get(PAGE_PATHS.privacy, (_request, reply) => sendPage(reply, 'privacy', { operator }));
    pages.get(PAGE_PATHS.checkoutReturn, (_request, reply) => sendPage(reply, 'checkout-return'));
    registerDeleteAccountPage(pages, services);
  });
}
