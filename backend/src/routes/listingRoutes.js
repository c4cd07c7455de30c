import { Router } from 'express';
import * as dashboardController from '../controllers/dashboardController.js';
import * as listingController from '../controllers/listingController.js';
import { requireRole, requireSession } from '../middleware/sessionMiddleware.js';

export const listingRouter = Router();

const requireOwner = [requireSession, requireRole('owner')];

listingRouter.get('/me/listings', requireSession, dashboardController.listOwnListings);
listingRouter.get('/me/dashboard', requireSession, dashboardController.getCounts);
listingRouter.post('/listings', requireOwner, listingController.createListing);
listingRouter.get('/listings/:id', requireSession, listingController.getListing);
listingRouter.put('/listings/:id', requireOwner, listingController.updateListing);
listingRouter.delete('/listings/:id', requireOwner, listingController.deleteDraft);
listingRouter.put('/listings/:id/status', requireOwner, listingController.updateStatus);
