import type { Point } from '@service-tracking/domain/geo/distance';

/** A position as the system delivers it. */
export interface Reading extends Point {
  accuracyM: number | null;
  /** By the phone's clock or by the satellites'. */
  stamp: number;
  mocked: boolean;
}

export type DeliveryHandler = (readings: Reading[]) => Promise<void>;

/** The source of readings. Starting and stopping may be repeated. */
export interface Capture {
  /** Whether readings go on while the app is out of sight. */
  worksInBackground: boolean;
  /** Called once, as the program loads. */
  deliverTo(handler: DeliveryHandler): void;
  canStart(): boolean;
  start(): Promise<void>;
  stop(): Promise<void>;
}

export type Obstacle = 'location_off' | 'location_denied' | 'notice_denied';

export interface Access {
  /** What keeps the phone from sharing. */
  obstacle: Obstacle | null;
  precise: boolean;
}

/** The system's permissions and switches. */
export interface Permissions {
  read(): Promise<Access>;
  /** Shows the system's prompts, which the user may leave unanswered for ever. */
  request(): Promise<Access>;
  /** Null where the app has no way to open them. */
  openSettings: ((page: 'app' | 'location') => Promise<void>) | null;
}
