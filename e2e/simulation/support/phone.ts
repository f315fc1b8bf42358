import type { Session } from '@service-tracking/domain/accounts/schemas';
import type { Point } from '@service-tracking/domain/geo/distance';
import type { App } from './appBundle';
import { Network } from './network';
import { Process } from './process';
import { Random } from './random';
import type { World } from './world';

const ANDROID_VALUE_LIMIT = 2_000_000;

interface Sighting extends Point {
  accuracyM?: number;
  /** How long before its delivery the fix was taken. */
  ageMs?: number;
  mocked?: boolean;
}

/** An Android phone: all that outlives the app's process, and what its user can do. */
export class Phone {
  readonly disk = new Map<string, string>();
  readonly keychain = new Map<string, string>();
  readonly network: Network;
  process: Process | null = null;
  /** Native steps until the process is killed. */
  stepsToLive = Infinity;
  deaths = 0;

  clockAheadMs = 0;
  satelliteStamps = false;
  /** Time that the monotonic clock has missed. */
  sleptMs = 0;
  inFront = false;
  keychainLocked = false;
  permissionUnreadable = false;
  diskFull = false;
  locationOn = true;
  permission: 'granted' | 'denied' = 'granted';
  precise = true;
  noticeAllowed = true;
  power = { batteryLevel: 0.8, batteryState: 1, lowPowerMode: false };
  /** `halted` is registered but silent, as after a reboot. */
  service: 'none' | 'running' | 'halted' = 'none';
  /** Settles when the user has answered the system's prompt. */
  prompt = async () => {};
  onWrite?: (text: string) => void;

  constructor(
    readonly world: World,
    readonly random = new Random(0),
  ) {
    this.network = new Network(world);
  }

  get wallTime() {
    return this.world.now + this.clockAheadMs;
  }

  get app() {
    return this.process!.app;
  }

  get status() {
    return this.app.useShiftStatus.getState();
  }

  get session() {
    return this.app.useSessionStore.getState();
  }

  get problems() {
    return this.app.problemsOf(this.status, this.wallTime);
  }

  get switchedOn() {
    return this.app.isSwitchedOn(this.status);
  }

  write(key: string, text: string) {
    if (this.diskFull || text.length > ANDROID_VALUE_LIMIT) throw new Error('Disk is full');
    this.disk.set(key, text);
    this.onWrite?.(text);
  }

  kill() {
    if (this.process) {
      this.process.alive = false;
      this.deaths++;
    }
    this.process = null;
    this.inFront = false;
    this.stepsToLive = Infinity;
  }

  reboot() {
    this.kill();
    if (this.service === 'running') this.service = 'halted';
  }

  async open() {
    this.inFront = true;
    if (this.process) this.process.onAppState?.('active');
    else void (this.process = new Process(this)).app.restoreSession();
    await this.world.settle();
  }

  /** Opens the app and does something on its screen, unless it dies first. */
  async use(action: (app: App) => unknown) {
    if (!this.inFront) await this.open();
    if (this.process) void action(this.app);
    await this.world.settle();
  }

  signIn(session: Session) {
    return this.use((app) => app.beginSession(session));
  }

  goOnShift() {
    return this.use((app) => app.sharing.goOnShift());
  }

  goOffShift() {
    return this.use((app) => app.sharing.goOffShift());
  }

  async reconnect() {
    this.network.fate = 'ok';
    this.process?.onNetInfo?.({ isConnected: true });
    await this.world.settle();
  }

  /** The phone finds itself somewhere, and tells the app if its service is running. */
  async sight(...sightings: Sighting[]) {
    if (this.service === 'running' && this.locationOn) await this.deliver(sightings);
  }

  /** Runs the task, in a new process if need be. */
  async deliver(sightings: Sighting[]) {
    this.startDelivery(sightings);
    await this.world.settle();
  }

  startDelivery(sightings: Sighting[]) {
    const now = this.satelliteStamps ? this.world.now : this.wallTime;
    const locations = sightings.map(({ lat, lng, accuracyM = 10, ageMs = 0, mocked }) => ({
      coords: { latitude: lat, longitude: lng, accuracy: accuracyM },
      timestamp: now - ageMs,
      mocked,
    }));
    this.process ??= new Process(this);
    return this.process.task!({ data: { locations }, error: null });
  }
}
