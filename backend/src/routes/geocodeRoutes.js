import { Router } from 'express';

export const geocodeRouter = Router();
