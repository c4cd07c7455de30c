import { getCounterpartPath, getLinkedListingPath } from '../../src/utils/conversationAccess';

test.each([
  { role: 'pro', isSuspended: false, expectedPaths: ['/businesses/3', '/listings/2'] },
  { role: 'pro', isSuspended: true, expectedPaths: [null, null] },
  { role: 'owner', isSuspended: false, expectedPaths: ['/profiles/1', '/listings/2/manage'] },
  { role: 'owner', isSuspended: true, expectedPaths: [null, '/listings/2/manage'] },
])(
  'role $role links to $expectedPaths when isSuspended is $isSuspended',
  ({ role, isSuspended, expectedPaths }) => {
    const conversation = {
      role,
      counterpart: { id: '1', name: 'Maya', isSuspended },
      listing: { id: '2', businessId: '3', title: 'Barber' },
    };

    expect([getCounterpartPath(conversation), getLinkedListingPath(conversation)]).toEqual(expectedPaths);
  },
);
