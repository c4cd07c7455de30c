import { Router } from 'express';

export const savedListingRouter = Router();
