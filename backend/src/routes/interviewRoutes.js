import { Router } from 'express';
import * as interviewController from '../controllers/interviewController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const interviewRouter = Router();

interviewRouter.put('/applications/:id/interview', requireSession, interviewController.saveProposal);
interviewRouter.put('/applications/:id/interview/time', requireSession, interviewController.selectTime);
interviewRouter.delete('/applications/:id/interview', requireSession, interviewController.deleteInterview);
