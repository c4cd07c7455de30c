import { Router } from 'express';

export const listingRouter = Router();
