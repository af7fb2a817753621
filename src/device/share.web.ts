import type { SharePort, ShareResult } from '../ports/share';

async function shareOrCopyText(text: string): Promise<ShareResult> {
  if (typeof navigator.share === 'function') {
    await navigator.share({ text });
    return 'shared';
  }
  await navigator.clipboard.writeText(text);
  return 'copied';
}

export function createShare(): SharePort {
  return {
    shareText: (text) =>
      shareOrCopyText(text).catch((error: Error) =>
        error.name === 'AbortError' ? 'cancelled' : 'failed',
      ),
  };
}
