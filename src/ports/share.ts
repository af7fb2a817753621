/** `copied` means that the platform has no share sheet and the text is on the clipboard. */
export type ShareResult = 'shared' | 'copied' | 'cancelled' | 'failed';

export type SharePort = {
  shareText(text: string): Promise<ShareResult>;
};
