import type { Notification } from "@/dev/simulator/peripheral.types";

/** The interval between radio events, in each of which several packets are sent. */
const CONNECTION_INTERVAL_MS = 8;
const BUFFERED_PACKET_COUNT = 2;

/** Delivers notifications at the link's speed, by elapsed time, so that a busy app does not slow the radio. */
export class NotificationScheduler {
  deliveredByteCount = 0;
  private queue: Notification[] = [];
  private stream: Iterator<Notification> | null = null;
  private nextSendTimeMs = 0;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly bytesPerSecond: number,
    private readonly deliverNotification: (notification: Notification) => void,
  ) {}

  enqueueNotification(notification: Notification): void {
    this.queue.push(notification);
    this.scheduleDelivery();
  }

  startStream(stream: Iterator<Notification>): void {
    this.stream = stream;
    this.scheduleDelivery();
  }

  stopStream(): void {
    for (let count = 0; count < BUFFERED_PACKET_COUNT; count++) {
      const notification = this.pullFromStream();
      if (notification) this.queue.push(notification);
    }
    this.stream = null;
  }

  cancelDelivery(): void {
    clearTimeout(this.timer);
    this.queue = [];
    this.stream = null;
  }

  private scheduleDelivery(): void {
    if (this.timer !== undefined) return;
    this.nextSendTimeMs = Math.max(this.nextSendTimeMs, Date.now());
    this.timer = setTimeout(() => this.deliverDueNotifications(), 0);
  }

  private pullFromStream(): Notification | undefined {
    return this.stream?.next().value;
  }

  private deliverDueNotifications(): void {
    const nowMs = Date.now();
    while (this.nextSendTimeMs <= nowMs) {
      const notification = this.queue.shift() ?? this.pullFromStream();
      if (!notification) {
        this.timer = undefined;
        return;
      }
      this.deliveredByteCount += notification.value.length;
      this.nextSendTimeMs +=
        (notification.value.length * 1000) / this.bytesPerSecond;
      this.deliverNotification(notification);
    }
    this.timer = setTimeout(
      () => this.deliverDueNotifications(),
      Math.max(CONNECTION_INTERVAL_MS, this.nextSendTimeMs - nowMs),
    );
  }
}
