import { errorSchema, readerOf, routes, wasSchema, type Route } from '@direct-sales/contract';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import { version } from '../../../../package.json';

const FILE = { schema: { type: 'string', format: 'binary' } } as const;
const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

function operationOf(name: string, route: Route): ZodOpenApiOperationObject {
  const params = [...route.path.matchAll(/:(\w+)/g)].map(([, param]) => [param, z.string()]);
  const body =
    readerOf(route) && route.body instanceof z.ZodObject ? route.body.safeExtend(wasSchema.shape) : route.body;
  const request = body ? json(body) : route.uploadBytes && { 'application/octet-stream': FILE };
  const answer = route.response ? json(route.response) : route.download && { [route.download]: FILE };
  const takesKey = route.method === 'POST' && !route.path.startsWith('/auth/');
  return {
    operationId: name,
    summary: route.summary,
    security: route.open ? [] : [{ bearer: [] }],
    requestParams: {
      path: z.object(Object.fromEntries(params)),
      query: route.query ?? z.object({}),
      header: z.object(takesKey ? { 'Idempotency-Key': z.string().max(200).optional() } : {}),
    },
    requestBody: request ? { content: request } : undefined,
    responses: {
      ...(answer ? { 200: { description: 'Done', content: answer } } : { 204: { description: 'Done' } }),
      '4XX': { description: 'Refused: 401, 404, 409, 413, 422 or 429', content: json(errorSchema) },
    },
  };
}

export function buildOpenApi(): object {
  const paths: ZodOpenApiPathsObject = {};
  for (const [name, route] of Object.entries<Route>(routes)) {
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operationOf(name, route) };
  }
  return createDocument({
    openapi: '3.1.0',
    info: { title: 'Direct Sales Manager', version },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    paths,
  });
}
