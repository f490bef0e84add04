import swagger from '@fastify/swagger';
import fp from 'fastify-plugin';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const errorSchema = {
  type: 'object',
  required: ['code', 'message'],
  properties: { code: { type: 'string' }, message: { type: 'string' } },
  additionalProperties: true,
};

const errorReply = {
  description: 'A refusal or failure',
  content: { 'application/json': { schema: { $ref: '#/components/schemas/Error' } } },
};

function describeRoute(documented) {
  const { schema, url } = jsonSchemaTransform(documented);
  const { audience } = documented.route.config;
  return {
    url,
    schema: {
      ...schema,
      response: { ...schema?.response, default: errorReply },
      security: audience === 'open' ? [] : [{ bearer: [] }],
      'x-audience': audience,
    },
  };
}

/** Describes every route from its own schemas, at /openapi.json. */
export const openApi = fp(async (app) => {
  await app.register(swagger, {
    transform: describeRoute,
    openapi: {
      openapi: '3.0.3',
      info: { title: 'Battigia API', version: '1.0.0' },
      components: {
        schemas: { Error: errorSchema },
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      },
    },
  });

  app.get('/openapi.json', { config: { audience: 'open' }, schema: { hide: true } }, () =>
    app.swagger(),
  );
});
