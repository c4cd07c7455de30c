import { accountRouter } from './accountRoutes.js';
import { applicationRouter } from './applicationRoutes.js';
import { authRouter } from './authRoutes.js';
import { blockRouter } from './blockRoutes.js';
import { businessRouter } from './businessRoutes.js';
import { conversationRouter } from './conversationRoutes.js';
import { geocodeRouter } from './geocodeRoutes.js';
import { healthRouter } from './healthRoutes.js';
import { interviewRouter } from './interviewRoutes.js';
import { legalRouter } from './legalRoutes.js';
import { listingRouter } from './listingRoutes.js';
import { mediaRouter } from './mediaRoutes.js';
import { moderationRouter } from './moderationRoutes.js';
import { notificationRouter } from './notificationRoutes.js';
import { profileRouter } from './profileRoutes.js';
import { reportRouter } from './reportRoutes.js';
import { savedListingRouter } from './savedListingRoutes.js';
import { savedSearchRouter } from './savedSearchRoutes.js';
import { searchRouter } from './searchRoutes.js';
import { shareRouter } from './shareRoutes.js';
import { tileRouter } from './tileRoutes.js';
import { userRouter } from './userRoutes.js';

// searchRouter precedes listingRouter, so that /listings/pins does not match /listings/:id.
export const ROUTERS = [
  searchRouter,
  authRouter,
  userRouter,
  accountRouter,
  profileRouter,
  businessRouter,
  listingRouter,
  savedListingRouter,
  savedSearchRouter,
  applicationRouter,
  interviewRouter,
  conversationRouter,
  blockRouter,
  notificationRouter,
  mediaRouter,
  geocodeRouter,
  tileRouter,
  reportRouter,
  moderationRouter,
  shareRouter,
  legalRouter,
  healthRouter,
];
