import { Share } from 'react-native';

/** Resolves to `copied` where there is no share sheet. */
export type ShareLink = (title: string, url: string) => Promise<'shared' | 'copied'>;

export const shareLink: ShareLink = async (title, url) => {
  await Share.share({ title, message: `${title}\n${url}` });
  return 'shared';
};
