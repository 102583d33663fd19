export interface Clock {
  getNow(): Date;
  /** Measures the clock against its time source again. Never rejects. */
  synchronize(): Promise<void>;
}
