import { idParams, noContent, pageOf, pageQuery } from '../../http/shapes.js';
import { listFavourites, removeFavourite, saveFavourite } from './favourites.js';
import { readMap } from './read-map.js';
import { searchEstablishments } from './search-establishments.js';
import { listing, mapQuery, mapView, searchPage, searchQuery } from './shapes.js';

export async function searchRoutes(app, { services }) {
  app.get('/establishments', {
    config: { audience: 'user' },
    schema: {
      summary: 'Find establishments by name and town; with a date, those with a free spot',
      querystring: searchQuery,
      response: { 200: searchPage },
    },
    handler: ({ query }) => searchEstablishments(services, query),
  });

  app.get('/map', {
    config: { audience: 'user' },
    schema: {
      summary: 'Find the establishments in an area: as pins, or in groups where they are many',
      querystring: mapQuery,
      response: { 200: mapView },
    },
    handler: ({ query }) => readMap(services, query),
  });

  app.get('/favourites', {
    config: { audience: 'user' },
    schema: {
      summary: 'List your favourites by name, with today’s free spots',
      querystring: pageQuery,
      response: { 200: pageOf(listing) },
    },
    handler: ({ user, query }) => listFavourites(services, user.id, query),
  });

  for (const [method, summary, change] of [
    ['put', 'Save an establishment as a favourite', saveFavourite],
    ['delete', 'Remove an establishment from the favourites', removeFavourite],
  ]) {
    app[method]('/favourites/:id', {
      config: { audience: 'user' },
      schema: { summary, params: idParams('id'), response: { 204: noContent } },
      async handler({ user, params }, reply) {
        await change(services, user.id, params.id);
        reply.status(204);
      },
    });
  }
}
