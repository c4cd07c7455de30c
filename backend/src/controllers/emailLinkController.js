import { validateInput } from '@chairwell/common/fieldErrors.js';
import { unsubscribeQuerySchema } from '@chairwell/common/schemas/notificationSchemas.js';
import { getTranslator } from '../i18n/index.js';
import { findRecipient } from '../models/digestModel.js';
import { disableEmailCategories, isSignatureValid } from '../services/unsubscribeService.js';
import { getBrowserLocale } from '../utils/browserLocale.js';
import { renderView } from '../views/renderView.js';

function renderPage(pageName, { locale, categories = [] }) {
  return renderView('emailLinkPage', {
    pageName,
    locale,
    categories,
    t: getTranslator(locale, 'notifications'),
  });
}

/** Sets `request.subscription` to `{ userId, categories, locale }`, or responds with an error page. */
export async function verifyUnsubscribeLink(request, response, next) {
  const { config, pool } = request.app.locals;
  const { values } = validateInput(unsubscribeQuerySchema, request.query);
  const recipient = values && isSignatureValid(config, values) && (await findRecipient(pool, values.userId));
  if (!recipient) {
    response.status(400).send(renderPage('invalidLink', { locale: getBrowserLocale(request) }));
    return;
  }
  request.subscription = { userId: recipient.id, categories: values.categories, locale: recipient.locale };
  next();
}

/** Only asks for confirmation, because mail scanners GET every link in a message. */
export function showUnsubscribePage(request, response) {
  response.send(renderPage('unsubscribe', request.subscription));
}

export async function unsubscribeRecipient(request, response) {
  await disableEmailCategories(request.app.locals, request.subscription);
  response.send(renderPage('unsubscribed', request.subscription));
}

/** Emails link to this page, because mail clients remove links that have the app's URL scheme. */
export function showOpenAppPage(request, response) {
  response.send(renderPage('openApp', { locale: getBrowserLocale(request) }));
}
