import { countVisibleJobs, listVisibleJobs } from '../models/shareModel.js';
import { NotFoundError } from '../utils/apiError.js';
import { buildShareUrl } from '../utils/shareUrl.js';
import { renderView } from '../views/renderView.js';

const MAX_SITEMAP_URL_COUNT = 50_000;
const MAX_UNPARTITIONED_URL_COUNT = 5000;

// Ids are random, so their first byte partitions the jobs evenly, and each partition is one index range.
const ID_PREFIXES = Array.from({ length: 256 }, (_, byte) => byte.toString(16).padStart(2, '0'));

function sendXml(response, xml) {
  response.set('Cache-Control', 'public, max-age=3600').type('xml').send(xml);
}

async function renderSitemap({ pool, config }, idPrefix) {
  const jobs = await listVisibleJobs(pool, { idPrefix, limit: MAX_SITEMAP_URL_COUNT });
  const pages = jobs.map(({ id, publishedAt }) => ({ url: buildShareUrl(config, id), publishedAt }));
  return renderView('sitemap', { pages });
}

export async function getRootSitemap(request, response) {
  const { pool, config } = request.app.locals;
  const jobCount = await countVisibleJobs(pool, { limit: MAX_UNPARTITIONED_URL_COUNT + 1 });
  if (jobCount > MAX_UNPARTITIONED_URL_COUNT) {
    sendXml(response, renderView('sitemapIndex', { publicUrl: config.publicUrl, idPrefixes: ID_PREFIXES }));
  } else {
    sendXml(response, await renderSitemap(request.app.locals, ''));
  }
}

export async function getSitemapPartition(request, response) {
  const { idPrefix } = request.params;
  if (!ID_PREFIXES.includes(idPrefix)) {
    throw new NotFoundError('sitemap', idPrefix);
  }
  sendXml(response, await renderSitemap(request.app.locals, idPrefix));
}

export function getRobotsFile(request, response) {
  const { publicUrl } = request.app.locals.config;
  response.type('text').send(`User-agent: *\nAllow: /\nSitemap: ${publicUrl}/sitemap.xml\n`);
}
