import Ajv from 'ajv';

const schemaNamed = (name) => ({ $ref: `#/components/schemas/${name}` });
const jsonSchemaOf = (part) => part?.content['application/json'].schema;

/** Where the gateway's server is known to differ from its OpenAPI file. */
function correct({ paths, components: { schemas } }) {
  for (const { properties } of [schemas.PaymentsResponse, schemas.PaymentsCreateResponseOpenApi]) {
    properties.payment_method.nullable = true;
    delete properties.amount_capturable.minimum;
  }
  for (const { properties } of [schemas.RefundRequest, schemas.RefundResponse]) {
    properties.amount.minimum = 1;
  }
  paths['/payments/{payment_id}/cancel'].post.responses[200].content = {
    'application/json': { schema: schemaNamed('PaymentsResponse') },
  };
  paths['/refunds/{refund_id}'].get.parameters.push({ in: 'query', name: 'force_sync' });
}

/** The file allows any extra field, which would let a misspelt one through. */
function forbidUnknownFields({ components: { schemas } }) {
  const ours = /^(Payments(Create|Capture|Cancel|Response)|PaymentLink|RefundRe|ProfileResponse)/;
  for (const [name, schema] of Object.entries(schemas)) {
    if (ours.test(name) && schema.properties) schema.additionalProperties = false;
  }
}

// Ajv refuses `nullable` without `type`.
function spellOutNull(_key, node) {
  if (node?.nullable !== true || node.type) return node;
  const { nullable, ...rest } = node;
  return { anyOf: [rest, { type: 'null' }] };
}

/** Each check answers with a list of what is wrong. */
export function readContract(openApiText) {
  const document = JSON.parse(openApiText);
  correct(document);
  forbidUnknownFields(document);
  const ajv = new Ajv({ strict: false, validateFormats: false });
  ajv.addSchema(JSON.parse(JSON.stringify(document), spellOutNull), 'gateway');

  function check(label, schema, value) {
    if (!schema) return value === undefined ? [] : [`${label} must be empty`];
    if (schema.type === 'array') return value.flatMap((item) => check(label, schema.items, item));
    if (ajv.validate(`gateway${schema.$ref}`, value)) return [];
    const [{ instancePath, message, params }] = ajv.errors;
    return [`${label}${instancePath} ${message} ${JSON.stringify(params)}`];
  }

  function findOperation(method, path) {
    const fits = (template) => new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}$`).test(path);
    return document.paths[Object.keys(document.paths).find(fits)]?.[method.toLowerCase()];
  }

  function checkCall({ method, url, request, status, answer }) {
    const operation = findOperation(method, url.pathname);
    if (!operation) return ['the gateway has no such call'];
    const parameters = (operation.parameters ?? []).map(({ name }) => name);
    const unknown = [...url.searchParams.keys()].filter((name) => !parameters.includes(name));
    return [
      ...unknown.map((name) => `the gateway has no parameter ${name}`),
      ...check('request', jsonSchemaOf(operation.requestBody), request),
      // The file has no usable schema for errors.
      ...(status === 200 ? check('answer', jsonSchemaOf(operation.responses[200]), answer) : []),
    ];
  }

  return { checkCall, checkEvent: (event) => check('body', schemaNamed('OutgoingWebhook'), event) };
}
