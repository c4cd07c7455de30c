import { Router } from 'express';
import * as businessController from '../controllers/businessController.js';
import { requireRole, requireSession } from '../middleware/sessionMiddleware.js';

export const businessRouter = Router();

const requireOwner = [requireSession, requireRole('owner')];

businessRouter.get('/me/businesses', requireSession, businessController.listOwnBusinesses);
businessRouter.post('/businesses', requireOwner, businessController.createBusiness);
businessRouter.get('/businesses/:id', requireSession, businessController.getBusiness);
businessRouter.put('/businesses/:id', requireOwner, businessController.updateBusiness);
businessRouter.delete('/businesses/:id', requireOwner, businessController.deleteBusiness);
businessRouter.get('/businesses/:id/listings', requireSession, businessController.listBusinessListings);
