import fastJson from 'fast-json-stringify';
import fp from 'fastify-plugin';
import { validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

// As a form sends them, `?date=` means no date. A blank switch such as `?dryRun=` stays an error.
const MAY_BE_BLANK = ['date', 'from', 'to', 'status', 'cursor', 'limit'];

const withoutBlanks = (query) =>
  Object.fromEntries(
    Object.entries(query).filter(([name, value]) => value !== '' || !MAY_BE_BLANK.includes(name)),
  );

/** Requests are checked against their zod schemas, and replies keep only their schema's fields. */
export const schemas = fp(async (app) => {
  app.setValidatorCompiler((route) => {
    const validate = validatorCompiler(route);
    return route.httpPart === 'querystring' ? (query) => validate(withoutBlanks(query)) : validate;
  });

  const serializers = new Map();
  app.setSerializerCompiler(({ schema }) => {
    if (!serializers.has(schema)) {
      // OpenAPI 3.0's `nullable` compiles to a plain check, where a union would need validating.
      serializers.set(schema, fastJson(z.toJSONSchema(schema, { target: 'openapi-3.0' })));
    }
    return serializers.get(schema);
  });

  // Many clients announce JSON on every call, also on those that have no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser('application/json', { parseAs: 'string' }, (request, text, done) =>
    parseJson(request, text || '{}', done),
  );
});
