export interface Display {
  /** Keeps the screen awake at full brightness. Returns the function that restores both. */
  holdFullBrightness(): () => void;
}
