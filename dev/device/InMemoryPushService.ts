import type {
  PermissionStatus,
  PushMessage,
  PushPayload,
  PushService,
  Unsubscribe,
} from '@/services/device/types';

// Polling follows a changed clock, and setTimeout overflows after 24 days.
const POLL_INTERVAL_MS = 1000;

export class InMemoryPushService implements PushService {
  private readonly listeners = new Set<(message: PushMessage) => void>();
  private readonly reminders = new Map<
    string,
    { date: Date; payload: PushPayload }
  >();

  constructor(private readonly getPermissionStatus: () => PermissionStatus) {
    setInterval(() => this.deliverDueReminders(), POLL_INTERVAL_MS);
  }

  async register(): Promise<PermissionStatus> {
    return this.getPermissionStatus();
  }

  onMessage(listener: (message: PushMessage) => void): Unsubscribe {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async scheduleLocal(
    id: string,
    date: Date,
    payload: PushPayload,
  ): Promise<void> {
    this.reminders.set(id, { date, payload });
  }

  async cancelLocal(id: string): Promise<void> {
    this.reminders.delete(id);
  }

  async getScheduledIds(): Promise<string[]> {
    return [...this.reminders.keys()];
  }

  deliver(id: string, payload: PushPayload): void {
    if (this.getPermissionStatus() === 'granted') {
      this.emitMessage({ id, event: 'delivered', payload });
    }
  }

  press(id: string, payload: PushPayload): void {
    this.emitMessage({ id, event: 'pressed', payload });
  }

  private emitMessage(message: PushMessage): void {
    this.listeners.forEach(listener => listener(message));
  }

  private deliverDueReminders(): void {
    for (const [id, { date, payload }] of this.reminders) {
      if (date.getTime() <= Date.now()) {
        this.reminders.delete(id);
        this.deliver(id, payload);
      }
    }
  }
}
