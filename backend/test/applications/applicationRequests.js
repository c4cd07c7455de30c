import { getBody } from '../support/getBody.js';

export function fetchApplication(account, application) {
  return getBody(account.api.get(`/applications/${application.id}`));
}

export function putStatus(account, application, status) {
  return account.api.put(`/applications/${application.id}/status`).send({ status });
}

/** Returns the account's notifications of `type`, newest first. */
export async function fetchNotifications(account, type) {
  const { items } = await getBody(account.api.get('/notifications'));
  return items.filter((notification) => notification.type === type);
}
