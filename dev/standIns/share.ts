import type { Share } from '@/services/device/share';

/** Sharing a file downloads it. */
export const share: Share = async ({ uri, name }) => {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
};
