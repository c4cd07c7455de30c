import { MAX_TILE_ZOOM, TILE_THEMES, TILE_VERSION } from '@chairwell/common/mapTiles.js';
import * as z from 'zod';
import { getTileImage } from '../services/tileService.js';
import { NotFoundError } from '../utils/apiError.js';

const tileIndexSchema = z
  .string()
  .regex(/^(0|[1-9]\d*)$/)
  .transform(Number);

const tileParamsSchema = z
  .object({
    version: z.literal(TILE_VERSION),
    theme: z.enum(Object.keys(TILE_THEMES)),
    z: tileIndexSchema,
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .refine((tile) => tile.z <= MAX_TILE_ZOOM && Math.max(tile.x, tile.y) < 2 ** tile.z);

export async function getTile(request, response) {
  const { data: tile } = tileParamsSchema.safeParse(request.params);
  if (!tile) {
    throw new NotFoundError('tile', request.path);
  }
  const png = await getTileImage(tile);
  response.set({
    'Cache-Control': 'public, max-age=31536000, immutable',
    'Cross-Origin-Resource-Policy': 'cross-origin',
  });
  response.type('png').send(png);
}
