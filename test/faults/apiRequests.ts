import { mapValues } from 'es-toolkit';

import { askCoach } from '../support/coachClient';
import { createInvestor, setVisibility } from '../support/communityScenario';
import type { TestUser } from '../support/testClient';
import type { TestServer } from '../support/testServer';

const CSV_FILE = 'Symbol,Quantity,Average Cost\nMSFT,3,410.25\n';

/** Values that validation accepts, by field name. Other fields get one from their JSON Schema. */
const VALID_VALUES = {
  symbol: 'AAPL',
  symbols: 'AAPL,VTI',
  q: 'apple',
  cursor: 'aaa',
  currency: 'EUR',
  country: 'US',
  birth_year: 1990,
  target_year: 2050,
  token: 'ab'.repeat(32),
  quantity_column: 1,
  symbol_column: 0,
  cost_column: 2,
};

type ApiOperation = ReturnType<typeof listOperations>[number];
export type RequestParts = { path: object; query: object; body?: unknown };

export function listOperations(server: TestServer) {
  return Object.entries(server.router.swagger().paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([method, { parameters = [], requestBody }]) => ({
      name: `${method.toUpperCase()} ${path}`,
      method,
      path,
      parameters,
      bodySchema: requestBody && Object.values(requestBody.content)[0].schema,
    })),
  );
}

/** Gives `user` one row of each kind that a route refers to, and returns their identifiers. */
export async function createReferencedRows(server: TestServer, user: TestUser) {
  const peer = await createInvestor(server);
  await setVisibility(peer, 'public');
  await peer.post('/follows', { handle: (await user.get('/profile')).body.handle });
  const addHolding = async (symbol) =>
    (await user.post('/holdings', { symbol, quantity: '10', avg_cost: '100' })).body;
  const deletion = await user.delete(`/holdings/${(await addHolding('KO')).id}`);
  const holding = await addHolding('VTI');
  const { threadId, message } = await askCoach(user, 'What is an ETF?');
  await server.queryRows(`update chat_messages set status = 'failed' where id = $1`, [message.id]);
  const [report] = await server.queryRows('select fund_id, period::text from fund_reports limit 1');

  return {
    idsByPathPrefix: {
      '/holdings/undo': deletion.body.undo_id,
      '/holdings': holding.id,
      '/portfolios': (await user.get('/portfolios')).body[0].id,
      '/funds': report.fund_id,
      '/coach/threads': threadId,
      '/coach/messages': message.id,
    },
    values: {
      user_id: peer.id,
      target_user_id: peer.id,
      handle: peer.handle,
      slug: message.cards[0].slug,
      period: report.period,
      version: holding.version,
    },
  };
}

/** A request that sets every field of `operation` to a valid value. */
export function buildValidRequest(operation: ApiOperation, rows): RequestParts {
  const values = {
    ...VALID_VALUES,
    ...rows.values,
    id: rows.idsByPathPrefix[operation.path.split('/{id}')[0]],
    ...(operation.path === '/profile' && { handle: `my_${rows.values.handle}` }),
  };
  const buildParameters = (location) =>
    Object.fromEntries(
      operation.parameters
        .filter((parameter) => parameter.in === location)
        .map(({ name, schema }) => [name, values[name] ?? buildValue(schema, values)]),
    );
  const { bodySchema } = operation;
  return {
    path: buildParameters('path'),
    query: buildParameters('query'),
    body: bodySchema?.type === 'string' ? CSV_FILE : bodySchema && buildValue(bodySchema, values),
  };
}

/** The arguments of a `TestClient` method. A string body is sent as CSV. */
export function encodeRequest(operation: ApiOperation, { path, query, body }: RequestParts) {
  const pathname = operation.path.replace(/{(\w+)}/g, (_match, name) => encodeValue(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${encodeValue(value)}`);
  const url = `${pathname}?${search.join('&')}`;
  if (body === undefined) return [url];
  return typeof body === 'string'
    ? [url, body, { 'content-type': 'text/csv' }]
    : [url, JSON.stringify(body), { 'content-type': 'application/json' }];
}

export function sendRequest(user: TestUser, operation: ApiOperation, parts: RequestParts) {
  return user[operation.method](...encodeRequest(operation, parts));
}

/** The errors that the server has logged since the last call. */
export function takeLoggedErrors(server: TestServer) {
  return server.logLines.splice(0).filter((line) => line.includes('"level":50'));
}

function buildValue(schema, values) {
  if (schema.anyOf) return buildValue(schema.anyOf[0], values);
  if (schema.enum) return schema.enum[0];
  if (schema.propertyNames) {
    const key = buildValue(schema.propertyNames, values);
    return { [key]: buildValue(schema.additionalProperties, values) };
  }
  if (schema.properties) {
    return mapValues(schema.properties, (field, name) => values[name] ?? buildValue(field, values));
  }
  if (schema.items) {
    return Array.from({ length: schema.minItems ?? 1 }, () => buildValue(schema.items, values));
  }
  if (schema.type === 'string') return 'Some text';
  return [schema.type].flat().includes('boolean') ? true : 1;
}

function encodeValue(value: unknown) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return encodeURIComponent(text.toWellFormed());
}
