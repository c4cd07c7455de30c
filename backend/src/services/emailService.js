import { getTranslator } from '../i18n/index.js';
import { renderView } from '../views/renderView.js';

function formatPlainSection({ title, text, url }) {
  const line = url ? `${text}: ${url}` : text;
  return title ? `${title}\n${line}` : line;
}

/**
 * Sends an email with a text part and an HTML part. Each of `sections` is `{ text, title?, url?, isProminent? }`,
 * and each of `footerLinks` is `{ text, url }`. Further options, such as `headers`, are passed to nodemailer.
 */
export function sendEmail(
  { mailer, config },
  { to, locale, subject, sections, footerLinks = [], ...mailOptions },
) {
  const footer = getTranslator(locale, 'email')('footer', { supportEmail: config.supportEmail });
  return mailer.sendMail({
    to,
    subject,
    text: [...sections, { text: footer }, ...footerLinks].map(formatPlainSection).join('\n\n'),
    html: renderView('email', { locale, subject, sections, footer, footerLinks }),
    ...mailOptions,
  });
}
