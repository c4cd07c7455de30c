import { LOCALES } from '@chairwell/common/enums/userEnums.js';
import { DELETION_KEYWORD, deletionByCodeSchema } from '@chairwell/common/schemas/accountSchemas.js';
import { codeRequestSchema } from '@chairwell/common/schemas/authSchemas.js';
import * as z from 'zod';
import { getTranslator } from '../i18n/index.js';
import { getClientAddress } from '../middleware/rateLimitMiddleware.js';
import { deleteAccountByCode } from '../services/accountDeletionService.js';
import { sendSignInCode } from '../services/signInCodeService.js';
import { ApiError } from '../utils/apiError.js';
import { getBrowserLocale } from '../utils/browserLocale.js';
import { parseInput } from '../utils/parseInput.js';
import { renderView } from '../views/renderView.js';

const LANGUAGES = LOCALES.map((locale) => ({ locale, name: getTranslator(locale, 'legal')('languageName') }));

const postedFormSchema = z.record(z.string(), z.string()).catch({});

function getPageLocale(request) {
  const { locale } = request.query;
  return LOCALES.includes(locale) ? locale : getBrowserLocale(request);
}

function renderPage(request, viewName, values) {
  const locale = getPageLocale(request);
  const { supportEmail } = request.app.locals.config;
  return renderView(viewName, {
    t: getTranslator(locale, 'legal'),
    locale,
    languages: LANGUAGES,
    supportEmail,
    ...values,
  });
}

/** `step` is "email", "code" or "done". The form keeps the values that were posted. */
function renderDeletionPage(request, step, errorKeys = {}) {
  const form = postedFormSchema.parse(request.body);
  return renderPage(request, 'deleteAccount', { step, errorKeys, form, keyword: DELETION_KEYWORD });
}

export function showTerms(request, response) {
  response.send(renderPage(request, 'legalDocument', { pageName: 'terms' }));
}

export function showPrivacyPolicy(request, response) {
  response.send(renderPage(request, 'legalDocument', { pageName: 'privacy' }));
}

export function showDeletionForm(request, response) {
  response.send(renderDeletionPage(request, 'email'));
}

/** A phone's browser can reload this step with a GET after its user has been to their mail app. */
export function showCodeForm(request, response) {
  response.send(renderDeletionPage(request, 'code'));
}

export async function requestDeletionCode(request, response) {
  const values = parseInput(codeRequestSchema, {
    email: request.body?.email,
    locale: getPageLocale(request),
  });
  await sendSignInCode(request.app.locals, { ...values, clientAddress: getClientAddress(request) });
  response.send(renderDeletionPage(request, 'code'));
}

export async function confirmDeletion(request, response) {
  const { email, code } = parseInput(deletionByCodeSchema, request.body);
  await deleteAccountByCode(request.app.locals, { email, code, clientAddress: getClientAddress(request) });
  response.send(renderDeletionPage(request, 'done'));
}

/** Maps each invalid field's name, or else "form", to a key of `delete-account.errors`. */
function getErrorKeys({ code, fields }) {
  if (fields) {
    return Object.fromEntries(Object.keys(fields).map((fieldName) => [fieldName, fieldName]));
  }
  return code === 'invalid_code' ? { code } : { form: code };
}

/** Returns an Express error handler that shows an ApiError in the form of `step`, instead of as JSON. */
export function createFormErrorHandler(step) {
  return (error, request, response, next) => {
    if (!(error instanceof ApiError)) {
      next(error);
      return;
    }
    response.status(error.status).send(renderDeletionPage(request, step, getErrorKeys(error)));
  };
}
