import { Eta } from 'eta';
import { VIEWS_DIRECTORY } from '../paths.ts';

const eta = new Eta({ views: VIEWS_DIRECTORY, cache: true });

/** Renders `views/<name>.eta`. The `<%= %>` tag escapes its value. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
