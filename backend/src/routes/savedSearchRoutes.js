import { Router } from 'express';

export const savedSearchRouter = Router();
