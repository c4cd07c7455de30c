import { Router } from 'express';
import * as searchController from '../controllers/searchController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const searchRouter = Router();

searchRouter.get('/listings', requireSession, searchController.searchListings);
searchRouter.get('/listings/pins', requireSession, searchController.searchPins);
