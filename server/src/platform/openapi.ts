import {
  type ConditionalSchemaConverter,
  type JSONSchema,
  type OpenAPI,
  OpenAPIGenerator,
} from '@orpc/openapi';
import { toJsonSchema } from '@valibot/to-json-schema';
import { contract, errorStatuses } from '@wine/contract';
import * as v from 'valibot';

const valibotConverter: ConditionalSchemaConverter = {
  condition: (schema) => schema?.['~standard'].vendor === 'valibot',
  convert: (schema, { strategy }) => [
    !v.is(schema as v.GenericSchema, undefined),
    toJsonSchema(schema as v.GenericSchema, {
      errorMode: 'ignore',
      typeMode: strategy === 'output' ? 'output' : 'ignore',
    }) as JSONSchema,
  ],
};

export function describeApi(): Promise<OpenAPI.Document> {
  return new OpenAPIGenerator({ schemaConverters: [valibotConverter] }).generate(contract, {
    info: {
      title: 'Wine Events',
      version: '1',
      description: `Errors are { code, status, data }, with one of these codes: ${Object.keys(errorStatuses).join(', ')}.`,
    },
    servers: [{ url: '/api' }],
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
  });
}
