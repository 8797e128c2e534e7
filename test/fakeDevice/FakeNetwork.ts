import type { NetworkMonitor } from '../../src/platform/monitors';
import { Emitter } from './Emitter';

export class FakeNetwork extends Emitter<boolean> implements NetworkMonitor {
  private isConnected = true;

  isOnline(): boolean {
    return this.isConnected;
  }

  setOnline(isOnline: boolean): void {
    this.isConnected = isOnline;
    this.emit(isOnline);
  }
}
