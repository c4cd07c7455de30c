import { Router } from 'express';
import * as savedSearchController from '../controllers/savedSearchController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const savedSearchRouter = Router();

savedSearchRouter.get('/saved-searches', requireSession, savedSearchController.listSavedSearches);
savedSearchRouter.post('/saved-searches', requireSession, savedSearchController.createSavedSearch);
savedSearchRouter.delete('/saved-searches/:id', requireSession, savedSearchController.deleteSavedSearch);
