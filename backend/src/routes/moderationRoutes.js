import { Router } from 'express';
import * as moderationController from '../controllers/moderationController.js';
import { requireModerator } from '../middleware/moderatorMiddleware.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

const guards = [requireSession, requireModerator];

export const moderationRouter = Router();

moderationRouter.get('/moderation/reports', guards, moderationController.listReports);
moderationRouter.get('/moderation/reports/:id', guards, moderationController.getReport);
moderationRouter.get('/moderation/reports/:id/photos/:mediaId', guards, moderationController.getReportPhoto);
moderationRouter.post('/moderation/reports/:id/actions', guards, moderationController.createAction);
moderationRouter.get('/moderation/suspensions', guards, moderationController.listSuspensions);
moderationRouter.delete('/moderation/suspensions/:id', guards, moderationController.deleteSuspension);
