import { Router } from 'express';

export const applicationRouter = Router();
