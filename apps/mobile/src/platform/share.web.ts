import type { ShareLink } from './capabilities';

// Closing the sheet rejects, and is no failure.
export const shareLink: ShareLink =
  'share' in navigator ? (url) => navigator.share({ url }).catch(() => undefined) : null;
