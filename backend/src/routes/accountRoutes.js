import { Router } from 'express';
import * as accountController from '../controllers/accountController.js';
import { createRateLimiter } from '../middleware/rateLimitMiddleware.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

const EXPORTS_PER_MINUTE = 5;

export const accountRouter = Router();

accountRouter.put('/me/password', requireSession, accountController.updatePassword);
accountRouter.get(
  '/me/export',
  requireSession,
  createRateLimiter(EXPORTS_PER_MINUTE),
  accountController.exportAccountData,
);
accountRouter.delete('/me', requireSession, accountController.deleteCurrentUser);
accountRouter.get('/support', requireSession, accountController.getSupportContact);
