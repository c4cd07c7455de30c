import { Router } from 'express';
import * as shareController from '../controllers/shareController.js';
import * as sitemapController from '../controllers/sitemapController.js';
import { createRateLimiter } from '../middleware/rateLimitMiddleware.js';

const PAGE_REQUESTS_PER_MINUTE = 600;
const SITEMAP_REQUESTS_PER_MINUTE = 300;

export const shareRouter = Router();

const requirePublicListing = [
  createRateLimiter(PAGE_REQUESTS_PER_MINUTE),
  shareController.requirePublicListing,
];
const limitSitemapRequests = createRateLimiter(SITEMAP_REQUESTS_PER_MINUTE);

shareRouter.get('/share/listings/:id', requirePublicListing, shareController.showListingPage);
shareRouter.get('/share/listings/:id/photo', requirePublicListing, shareController.getCoverPhoto);
shareRouter.get('/sitemap.xml', limitSitemapRequests, sitemapController.getRootSitemap);
shareRouter.get('/sitemap-:idPrefix.xml', limitSitemapRequests, sitemapController.getSitemapPartition);
shareRouter.get('/robots.txt', sitemapController.getRobotsFile);
