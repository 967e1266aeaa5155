import { ORPCError } from '@orpc/client';
import { limits, PHOTO_UPLOAD_PATH, type PhotoSize, photoPath } from '@wine/contract';
import { host } from '../host';
import { withAccessToken } from './session';

const UPLOAD_TIMEOUT_MS = 180_000;

export function photoUrl(id: string, size: PhotoSize): string {
  return host.serverUrl + photoPath(id, size);
}

export async function uploadPhoto(file: Blob): Promise<string> {
  if (file.size > limits.photoBytes) throw new ORPCError('TOO_LARGE');
  return withAccessToken(async (token) => {
    const body = new FormData();
    body.append('file', file);
    const headers = { authorization: `Bearer ${token}` };
    const response = await fetch(host.serverUrl + PHOTO_UPLOAD_PATH, {
      method: 'POST',
      body,
      headers,
      signal: AbortSignal.timeout(UPLOAD_TIMEOUT_MS),
    });
    const answer = await response.json();
    if (!response.ok) throw new ORPCError(answer.code, { data: answer.data });
    return answer.id;
  });
}
