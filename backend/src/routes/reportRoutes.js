import { Router } from 'express';
import * as reportController from '../controllers/reportController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const reportRouter = Router();

reportRouter.post('/reports', requireSession, reportController.createReport);
