import { Router } from 'express';

export const legalRouter = Router();
