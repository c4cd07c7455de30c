import { Router } from 'express';
import * as savedListingController from '../controllers/savedListingController.js';
import { requireSession } from '../middleware/sessionMiddleware.js';

export const savedListingRouter = Router();

savedListingRouter.get('/saved-listings', requireSession, savedListingController.listSavedListings);
savedListingRouter.get('/saved-listings/ids', requireSession, savedListingController.listSavedListingIds);
savedListingRouter.put('/saved-listings/:id', requireSession, savedListingController.addSavedListing);
savedListingRouter.delete('/saved-listings/:id', requireSession, savedListingController.removeSavedListing);
