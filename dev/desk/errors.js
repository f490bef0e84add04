const CODES = { 403: 'forbidden', 404: 'not_found', 500: 'server_error' };

export function refusal(statusCode, message) {
  return Object.assign(new Error(message), { statusCode });
}

export function answerError({ statusCode = 500, message }, _request, reply) {
  return reply.code(statusCode).send({ code: CODES[statusCode] ?? 'bad_request', message });
}
