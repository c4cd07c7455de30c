import { requireRole } from '@chairwell/backend/src/middleware/sessionMiddleware.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { profileSchema } from '@chairwell/common/schemas/profileSchemas.js';
import { preferencesSchema, roleChangeSchema } from '@chairwell/common/schemas/userSchemas.js';
import { buildUser, selectPage } from '../entities.js';

export function addUserRoutes(app, store) {
  const { applications, profiles, users } = store;

  function createUpdateHandler(schema) {
    return ({ user, body }, response) => {
      response.json(buildUser(store, users.saveRow({ id: user.id, ...parseInput(schema, body) })));
    };
  }

  function isProfileReadable(proId, viewerId) {
    const hasApplied = applications.findRow({ proId, ownerId: viewerId });
    return proId === viewerId || (hasApplied && !store.isPairBlocked(proId, viewerId));
  }

  app.get('/me', ({ user }, response) => response.json(buildUser(store, user)));
  app.patch('/me', createUpdateHandler(preferencesSchema));
  app.put('/me/role', createUpdateHandler(roleChangeSchema));

  app.get('/me/profile', ({ user }, response) => response.json(profiles.getRow(user.id)));

  app.put('/me/profile', requireRole('pro'), ({ user, body }, response) => {
    response.json(profiles.saveRow({ ...parseInput(profileSchema, body), id: user.id, userId: user.id }));
  });

  app.get('/me/media', ({ query }, response) => response.json(selectPage([], query)));

  app.get('/profiles/:id', ({ user, params }, response) => {
    const { lat, lng, radiusKm, ...profile } = profiles.getRow(params.id, ({ id }) =>
      isProfileReadable(id, user.id),
    );
    response.json({ ...profile, placeLabel: '', media: [] });
  });
}
