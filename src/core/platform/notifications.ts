/** A button on a notification. Pressing it sends an "action" event with `id` and the notification's target. */
export interface NotificationButton {
  id: string;
  title: string;
}

/** On Android each is a channel. Only "sharedAlarms", "countdowns", "activity" and "missed" make a sound. */
export type NotificationCategory =
  | "running"
  | "upcoming"
  | "missed"
  | "sharedAlarms"
  | "countdowns"
  | "activity";

export interface LocalNotification {
  /** Showing an id again updates that notification without a new alert. */
  id: string;
  category: NotificationCategory;
  title: string;
  body: string;
  /** What a tap opens. */
  link: string;
  target?: string;
  buttons?: NotificationButton[];
  ongoing?: boolean;
  /** Digits that the system ticks, up from or down to a wall-clock instant. Android only. */
  ticker?: { direction: "up" | "down"; at: number };
}

export interface Notifications {
  show(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The ids of those on display. */
  shown(): Promise<string[]>;
}

export interface Background {
  /** Android: keeps the process alive under a standing notification, until called with null. */
  stayAlive(notice: { title: string; body: string } | null): Promise<void>;
}
