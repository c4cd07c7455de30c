import { requireRole } from '@chairwell/backend/src/middleware/sessionMiddleware.js';
import { assertTransitionAllowed } from '@chairwell/backend/src/services/applicationStatusService.js';
import { ApiError } from '@chairwell/backend/src/utils/apiError.js';
import { parseInput } from '@chairwell/backend/src/utils/parseInput.js';
import {
  applicationStatusSchema,
  getApplicationSchema,
} from '@chairwell/common/schemas/applicationSchemas.js';
import { saveStatusChange } from '../applicationStatus.js';
import { buildApplication, selectPage } from '../entities.js';

export function addApplicationRoutes(app, store) {
  const { applications, isPairBlocked, listings } = store;

  function isApplicationReadable({ proId, ownerId }, user) {
    return proId === user.id || (ownerId === user.id && !isPairBlocked(proId, ownerId));
  }

  function getApplication({ user, params }) {
    return applications.getRow(params.id, (application) => isApplicationReadable(application, user));
  }

  function listApplications({ user, query }, filter) {
    const items = applications
      .listRows({ ...filter, status: query.status })
      .filter((application) => isApplicationReadable(application, user))
      .map((application) => buildApplication(store, application));
    return selectPage(items, query);
  }

  function createApplication({ user, params, body }) {
    const listing = listings.getRow(
      params.id,
      ({ ownerId, status }) => status !== 'draft' && !isPairBlocked(ownerId, user.id),
    );
    if (listing.kind !== 'job') {
      throw new ApiError(409, 'not_a_job', `listing "${listing.id}" is a rental`);
    }
    if (listing.status !== 'active') {
      throw new ApiError(409, 'listing_unavailable', `listing "${listing.id}" is ${listing.status}`);
    }
    const content = parseInput(getApplicationSchema(listing), body);
    const application = applications.saveRow({
      ...content,
      listingId: listing.id,
      proId: user.id,
      ownerId: listing.ownerId,
    });
    return saveStatusChange(store, application, { status: 'submitted', actorId: user.id });
  }

  function changeStatus(application, change) {
    if (application.status === change.status) {
      return application;
    }
    assertTransitionAllowed({ application, ...change });
    return saveStatusChange(store, application, change);
  }

  app.post('/listings/:id/applications', requireRole('pro'), (request, response) => {
    const existingApplication = applications.findRow({
      listingId: request.params.id,
      proId: request.user.id,
    });
    const application = existingApplication ?? createApplication(request);
    response.status(existingApplication ? 200 : 201).json(buildApplication(store, application));
  });

  app.get('/listings/:id/applications', (request, response) => {
    const listing = listings.getRow(request.params.id, ({ ownerId }) => ownerId === request.user.id);
    response.json(listApplications(request, { listingId: listing.id }));
  });

  app.get('/me/applications', (request, response) => response.json(listApplications(request)));

  app.get('/applications/:id', (request, response) => {
    response.json(buildApplication(store, getApplication(request)));
  });

  app.post('/applications/:id/view', (request, response) => {
    const application = getApplication(request);
    const isFirstView = application.status === 'submitted' && application.ownerId === request.user.id;
    const change = { status: isFirstView ? 'viewed' : application.status, actorId: request.user.id };
    response.json(buildApplication(store, changeStatus(application, change)));
  });

  app.put('/applications/:id/status', (request, response) => {
    const change = { ...parseInput(applicationStatusSchema, request.body), actorId: request.user.id };
    response.json(buildApplication(store, changeStatus(getApplication(request), change)));
  });
}
