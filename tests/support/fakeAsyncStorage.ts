const MAX_READABLE_VALUE_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;

/** AsyncStorage with Android's size limits and injectable faults. */
export class FakeAsyncStorage {
  values = new Map<string, string>();
  /** Every completed write, in order. A removal has a `byteCount` of 0. */
  writeLog: { key: string; byteCount: number }[] = [];
  delayMs = 0;
  isFailingReads = false;
  isFailingWrites = false;
  /** Writes beyond this count never settle, as when the process is terminated. */
  remainingWriteCount = Infinity;

  clearFaults(): void {
    this.delayMs = 0;
    this.isFailingReads = false;
    this.isFailingWrites = false;
    this.remainingWriteCount = Infinity;
  }

  reset(): void {
    this.values = new Map();
    this.writeLog = [];
    this.clearFaults();
  }

  async getItem(key: string): Promise<string | null> {
    await this.waitForDelay();
    if (this.isFailingReads) throw new Error(`Injected read failure for key ${key}`);
    const value = this.values.get(key) ?? null;
    if (value !== null && Buffer.byteLength(value) > MAX_READABLE_VALUE_BYTES) {
      throw new Error(`Row too big to fit into CursorWindow for key ${key}`);
    }
    return value;
  }

  async setItem(key: string, value: string): Promise<void> {
    await this.beginWrite(key);
    const byteCount = Buffer.byteLength(value);
    if (this.getByteCountExcept(key) + byteCount > MAX_DATABASE_BYTES) {
      throw new Error(`Database or disk is full for key ${key}`);
    }
    this.values.set(key, value);
    this.writeLog.push({ key, byteCount });
  }

  removeItem(key: string): Promise<void> {
    return this.multiRemove([key]);
  }

  /** Atomic, as Android's single SQL transaction is. */
  async multiRemove(keys: readonly string[]): Promise<void> {
    await this.beginWrite(keys.join(', '));
    for (const key of keys) {
      this.values.delete(key);
      this.writeLog.push({ key, byteCount: 0 });
    }
  }

  private getByteCountExcept(excludedKey: string): number {
    return [...this.values]
      .filter(([key]) => key !== excludedKey)
      .reduce((sum, [, value]) => sum + Buffer.byteLength(value), 0);
  }

  private async beginWrite(key: string): Promise<void> {
    await this.waitForDelay();
    if (this.remainingWriteCount === 0) await new Promise(() => {});
    if (this.isFailingWrites) throw new Error(`Injected write failure for key ${key}`);
    this.remainingWriteCount -= 1;
  }

  private async waitForDelay(): Promise<void> {
    if (this.delayMs > 0) await new Promise((resolve) => setTimeout(resolve, this.delayMs));
  }
}
