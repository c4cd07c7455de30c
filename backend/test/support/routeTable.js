import { ROUTERS } from '../../src/routes/index.js';

const HTTP_METHODS = ['get', 'post', 'put', 'patch', 'delete'];

/** Returns every registered route as `{ method, path }`, with `method` in lower case. */
export function listRoutes() {
  const routes = ROUTERS.flatMap((router) => router.stack)
    .map((layer) => layer.route)
    .filter(Boolean);
  return routes.flatMap(({ methods, path }) =>
    HTTP_METHODS.filter((method) => methods[method]).map((method) => ({ method, path })),
  );
}

/** Replaces each parameter in a route's `path` with `getValue(name)`. */
export function fillRouteParameters(path, getValue) {
  return path.replace(/:(\w+)/g, (match, name) => getValue(name));
}
