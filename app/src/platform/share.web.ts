import type { ShareLink } from './share';

export const shareLink: ShareLink = async (title, url) => {
  if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
  await navigator.share({ title, url });
  return 'shared';
};
