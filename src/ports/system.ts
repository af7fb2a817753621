export type Unsubscribe = () => void;

export type SystemPort = {
  getNowMs(): number;
  /** Uniform in [0, 1). */
  getRandom(): number;
  createId(): string;
  /** Resolves after the pending state changes are on screen. */
  waitForPaint(): Promise<void>;
  /** Calls `listener` each time the app returns to the foreground. */
  subscribeToForeground(listener: () => void): Unsubscribe;
};

export type NetworkPort = {
  isOnline(): Promise<boolean>;
};
