import { Router, urlencoded } from 'express';
import * as legalController from '../controllers/legalController.js';
import { limitAuthRequests } from '../middleware/rateLimitMiddleware.js';

const formGuards = [urlencoded(), limitAuthRequests];

export const legalRouter = Router();

legalRouter.get('/terms', legalController.showTerms);
legalRouter.get('/privacy', legalController.showPrivacyPolicy);
legalRouter.get('/delete-account', legalController.showDeletionForm);
legalRouter.get('/delete-account/code', legalController.showCodeForm);
legalRouter.post(
  '/delete-account/code',
  formGuards,
  legalController.requestDeletionCode,
  legalController.createFormErrorHandler('email'),
);
legalRouter.post(
  '/delete-account',
  formGuards,
  legalController.confirmDeletion,
  legalController.createFormErrorHandler('code'),
);
