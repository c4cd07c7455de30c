import { Router } from 'express';

export const businessRouter = Router();
