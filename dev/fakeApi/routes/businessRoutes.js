import { requireRole } from '@chairwell/backend/src/middleware/sessionMiddleware.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import { businessSchema } from '@chairwell/common/schemas/businessSchemas.js';
import { selectPage } from '../entities.js';

const BUSINESS_DEFAULTS = {
  countryCode: 'US',
  timeZone: 'UTC',
  currency: 'USD',
  responseStats: null,
  photoPaths: [],
};

export function addBusinessRoutes(app, { businesses, isPairBlocked }) {
  function saveBusiness(user, input) {
    return businesses.saveRow({
      ...BUSINESS_DEFAULTS,
      ...parseInput(businessSchema, input),
      ownerId: user.id,
    });
  }

  app.get('/me/businesses', ({ user, query }, response) => {
    response.json(selectPage(businesses.listRows({ ownerId: user.id }).reverse(), query));
  });

  app.post('/businesses', requireRole('owner'), ({ user, body }, response) => {
    response.status(201).json(saveBusiness(user, body));
  });

  app.get('/businesses/:id', ({ user, params }, response) => {
    response.json(businesses.getRow(params.id, ({ ownerId }) => !isPairBlocked(ownerId, user.id)));
  });

  app.put('/businesses/:id', requireRole('owner'), ({ user, params, body }, response) => {
    const { id } = businesses.getRow(params.id, ({ ownerId }) => ownerId === user.id);
    response.json(saveBusiness(user, { ...body, id }));
  });
}
