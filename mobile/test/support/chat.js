import { screen } from '@testing-library/react-native';
import { factories } from './backend';
import { fillField, pressButton } from './interactions';
import { renderApp } from './renderApp';

export async function openConversation(account, conversation, options) {
  const services = await renderApp({ account, path: `/conversations/${conversation.id}`, ...options });
  await screen.findByText('Window chair for rent');
  return services;
}

export async function composeMessage(text) {
  await fillField('Message', text);
  await pressButton('Send');
}

export async function listStoredBodies(account, conversation) {
  const messages = await factories.listMessages(account, conversation);
  return messages.map((message) => message.body);
}
