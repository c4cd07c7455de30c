import { Eta } from 'eta';

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** Renders `<viewName>.eta` from this directory. `<%= %>` escapes HTML. */
export function renderView(viewName, values) {
  return eta.render(viewName, values);
}
