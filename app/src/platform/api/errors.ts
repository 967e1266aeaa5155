import { ORPCError } from '@orpc/client';
import { type ErrorCode, type ErrorData, isErrorCode } from '@wine/contract';

export type FailureCode = ErrorCode | 'UNREACHABLE';

/** Whatever is not an answer from our server, such as a timeout or a proxy's page, is `UNREACHABLE`. */
export function failureOf(error: unknown): ErrorData & { code: FailureCode } {
  if (error instanceof ORPCError && isErrorCode(error.code))
    return { ...(error.data as ErrorData), code: error.code };
  return { code: 'UNREACHABLE' };
}

export function mayPass(error: unknown): boolean {
  return ['UNREACHABLE', 'INTERNAL_ERROR'].includes(failureOf(error).code);
}
