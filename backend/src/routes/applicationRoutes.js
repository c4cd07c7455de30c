import { Router } from 'express';
import * as applicationController from '../controllers/applicationController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const applicationRouter = Router();

applicationRouter.post('/listings/:id/applications', requireSession, applicationController.createApplication);
applicationRouter.get('/listings/:id/applications', requireSession, applicationController.listApplicants);
applicationRouter.get('/me/applications', requireSession, applicationController.listOwnApplications);
applicationRouter.get('/applications/:id', requireSession, applicationController.readApplication);
applicationRouter.post('/applications/:id/view', requireSession, applicationController.recordView);
applicationRouter.put('/applications/:id/status', requireSession, applicationController.updateStatus);
applicationRouter.put(
  '/applications/:id/private-note',
  requireSession,
  applicationController.updatePrivateNote,
);
