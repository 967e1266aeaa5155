import { ORPCError } from '@orpc/server';
import { type ErrorCode, type ErrorData, errorStatuses, type FieldProblems } from '@wine/contract';

export type Refusal = ORPCError<ErrorCode, ErrorData>;

export function refusal(code: ErrorCode, data: ErrorData = {}): Refusal {
  return new ORPCError(code, { status: errorStatuses[code], data });
}

/** For `executeTakeFirstOrThrow`. What belongs to someone else is not found either. */
export function notFound(): Refusal {
  return refusal('NOT_FOUND');
}

export function refuseProblems(code: 'INVALID_INPUT' | 'NOT_PUBLISHABLE', fields: FieldProblems): void {
  if (Object.keys(fields).length > 0) throw refusal(code, { fields });
}
