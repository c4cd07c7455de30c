import {
  createConversation,
  markConversationRead,
  sendMessage,
} from '@chairwell/backend/test/factories/chatFactory.js';

/** `bodies` alternate between the professional, who writes first, and the owner. */
async function seedConversation(professional, listing, bodies) {
  const conversation = await createConversation(professional, listing);
  for (const [index, body] of bodies.entries()) {
    const sender = index % 2 ? listing.owner : professional;
    const { sequenceNumber } = await sendMessage(sender, conversation, body);
    await markConversationRead(sender, conversation, sequenceNumber);
  }
}

export async function seedConversations({ professionals, listings }) {
  const rentals = listings.filter((listing) => listing.kind === 'rental');
  await seedConversation(
    professionals[0],
    rentals.find((rental) => rental.business.type === 'spa'),
    [
      'Hi! Is the room still available? I’d use it for scalp treatments.',
      'It is. Come by any weekday after 2 and I’ll show you around.',
    ],
  );
  await seedConversation(professionals[2], rentals[0], ['Does the rent include color storage?']);
  await seedConversation(professionals[0], listings[0], [
    'Thanks for looking at my application! Happy to send more color work.',
    'Your copper gloss is gorgeous. How much of your book is color?',
    'About 70%. Mostly balayage and gray blending.',
    'That’s just what we need. I sent a few interview times, so pick whichever suits you.',
  ]);
}
