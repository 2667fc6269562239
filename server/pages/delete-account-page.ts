import { type } from 'arktype';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '../../contract/errors';
import { EmailField, SignInCodeField } from '../../contract/fields';
import { PAGE_PATHS } from '../../contract/pages';
import { deleteAccountByEmail } from '../accounts/delete-account';
import { parseInput } from '../http/endpoints';
import { prepareErrorReply } from '../http/error-reply';
import { getClientKey } from '../http/rate-limiter';
import type { Services } from '../services';
import { getPageLanguage, sendPage } from './render-page';
import type { PageText } from './text-en';

type Step = 'email' | 'code';
type FormError = keyof PageText['deleteAccount']['errors'];

interface PageState {
  step: Step | 'deleted' | 'noAccount';
  email?: string;
  error?: FormError;
}

const DeletionForm = type({ email: EmailField, 'code?': SignInCodeField });
const UnvalidatedForm = type({ email: 'string', 'code?': 'string' });

function sendDeletionPage(reply: FastifyReply, state: PageState): FastifyReply {
  return sendPage(reply, 'delete-account', state);
}

function toFormError(code: ErrorCode, step: Step): FormError {
  if (code === 'invalidRequest') return step === 'email' ? 'emailInvalid' : 'codeIncorrect';
  return code === 'codeIncorrect' || code === 'codeExpired' || code === 'rateLimited' ? code : 'unavailable';
}

/** Shows the submitted step again, with the reason and the address as typed. */
function sendFormError(error: FastifyError, { body }: FastifyRequest, reply: FastifyReply): FastifyReply {
  const form = UnvalidatedForm.allows(body) ? body : undefined;
  const step = form?.code === undefined ? 'email' : 'code';
  const { code } = prepareErrorReply(error, reply);
  return sendDeletionPage(reply, { step, email: form?.email, error: toFormError(code, step) });
}

export function registerDeleteAccountPage(app: FastifyInstance, services: Services): void {
  app.get(PAGE_PATHS.deleteAccount, (_request, reply) => sendDeletionPage(reply, { step: 'email' }));

  app.post(PAGE_PATHS.deleteAccount, { errorHandler: sendFormError }, async (request, reply) => {
    const { email, code } = parseInput(DeletionForm, request.body);
    const clientKey = getClientKey(request);
    if (code === undefined) {
      const language = getPageLanguage(request);
      await services.codes.issueCode({ purpose: 'deleteAccount', email, language }, clientKey);
      return sendDeletionPage(reply, { step: 'code', email });
    }
    await services.codes.redeemCode({ purpose: 'deleteAccount', email, code }, clientKey);
    const wasDeleted = await deleteAccountByEmail(services, email);
    return sendDeletionPage(reply, { step: wasDeleted ? 'deleted' : 'noAccount' });
  });
}
