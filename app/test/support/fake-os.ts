import { FakeAudio, LENGTH_MS, toneOf } from './fake-audio';
import { cipher } from './fake-cipher';
import { FakeFiles } from './fake-files';
import { NotificationCentre } from './fake-notifee';

/** Timers this short only gather bursts, so they run without the clock being moved. */
const BRIEF_MS = 100;

/** A phone's operating system, which outlives the app. `modules` is what one run of the app sees. */
export class FakeOs {
  centre = new NotificationCentre(this);
  audio = new FakeAudio(this);
  /** Each time that Android's screen was lit, and for how long it was held. */
  wakes = [];
  keychain = new Map();
  files = new Map();
  cacheFiles = new FakeFiles();
  /** Every sound that left the speaker. */
  sounds = [];
  /** Settings pages that the app opened. */
  opened = [];
  service = null;
  serviceStarts = 0;
  /** Android kills an app that stops a starting service, or takes the microphone off screen. */
  crashed = false;
  private startTask = null;
  screenKeptOn = false;
  appState = 'active';
  frozen = false;
  settings = {
    notifications: true,
    blockedChannel: null,
    exactAlarms: true,
    batteryOptimised: false,
    silentMode: false,
    volume: 1,
    passcode: true,
    acceptsFace: true,
    playerWorks: true,
    keychainFailures: 0,
    diskFull: false,
    refusesService: false,
    slowService: false,
  };
  private timers = new Set<{ at: number; brief: boolean; run: () => void }>();
  private stateListeners = new Set<(state: string) => void>();
  openLink;

  constructor(
    readonly name: 'android' | 'ios',
    readonly now: () => number,
  ) {}

  sound(file, stream, source) {
    const tone = toneOf(file);
    this.sounds.push({ tone, stream, source, at: this.now(), until: this.now() + LENGTH_MS[tone] });
  }

  lightScreen(heldMs) {
    this.wakes.push({ at: this.now(), heldMs });
  }

  stopSound(source) {
    for (const sound of this.sounds) if (sound.source === source) sound.until = -Infinity;
  }

  get playing() {
    return this.sounds.filter(({ until }) => until > this.now()).map(({ tone }) => tone);
  }

  setAppState(state) {
    this.appState = state;
    this.stateListeners.forEach(listener => listener(state));
  }

  /** On the phone's own clock. */
  nextDueAt() {
    const timers = this.frozen ? [] : [...this.timers].map(({ at }) => at);
    return Math.min(this.centre.nextTriggerAt(), ...timers);
  }

  /** Returns whether any timer ran. */
  runDue() {
    this.centre.fireDueTriggers();
    if (this.frozen) return false;
    const due = [...this.timers].filter(({ at, brief }) => brief || at <= this.now());
    for (const timer of due) if (this.timers.delete(timer)) timer.run();
    return due.length > 0;
  }

  finishServiceStart() {
    const task = this.startTask;
    this.startTask = null;
    void task?.();
  }

  endProcess() {
    this.startTask = null;
    this.timers.clear();
    this.service = null;
    this.frozen = false;
    for (const sound of this.sounds) if (sound.stream !== 'notification') sound.until = -Infinity;
  }

  modules() {
    const { settings } = this;
    return {
      os: this.name,
      cipher,
      ...this.cacheFiles.modules(),
      notifee: this.centre.asModule(),
      Sound: this.audio.soundClass(),
      inCall: this.audio.inCallModule(),
      clock: {
        now: this.now,
        after: (ms, run) => {
          const timer = { at: this.now() + Math.ceil(ms), brief: ms <= BRIEF_MS, run };
          this.timers.add(timer);
          return () => void this.timers.delete(timer);
        },
      },
      volume: {
        // On iOS it reads a slider that is on no screen, and may never have been given a value.
        getVolume: async () => ({
          volume: 0,
          ...(this.name === 'android' && { alarm: settings.volume }),
        }),
        setVolume: async level => void (settings.volume = level),
      },
      service: {
        start: async (task, options) => {
          if (settings.refusesService) return;
          this.serviceStarts++;
          this.service = options;
          this.startTask = task;
          if (!settings.slowService) setImmediate(() => this.finishServiceStart());
        },
        updateNotification: async text => void Object.assign(this.service, text),
        stop: async () => {
          this.crashed ||= this.startTask !== null;
          this.service = null;
        },
      },
      keepAwake: {
        activateKeepAwakeAsync: async () => void (this.screenKeptOn = true),
        deactivateKeepAwake: async () => void (this.screenKeptOn = false),
      },
      authentication: {
        SecurityLevel: { NONE: 0 },
        getEnrolledLevelAsync: async () => (settings.passcode ? 1 : 0),
        authenticateAsync: async () => ({ success: settings.passcode && settings.acceptsFace }),
      },
      secureStore: {
        getItemAsync: async key => {
          if (settings.keychainFailures-- > 0) throw new Error('The keychain is locked');
          return this.keychain.get(key) ?? null;
        },
        setItemAsync: async (key, value) => void this.keychain.set(key, value),
        deleteItemAsync: async key => void this.keychain.delete(key),
      },
      asyncStorage: {
        getItem: async key => this.files.get(key) ?? null,
        setItem: async (key, value) => {
          if (settings.diskFull) throw new Error('The disk is full');
          this.files.set(key, value);
        },
        removeItem: async key => void this.files.delete(key),
      },
      appState: Object.defineProperty(
        {
          addEventListener: (_, listener) => {
            this.stateListeners.add(listener);
            return { remove: () => this.stateListeners.delete(listener) };
          },
        },
        'currentState',
        { get: () => this.appState },
      ),
      linking: {
        addEventListener: (_, listener) => {
          this.openLink = url => listener({ url });
          return { remove: () => undefined };
        },
        getInitialURL: async () => null,
        openSettings: async () => void this.opened.push('app'),
        sendIntent: async action => void this.opened.push(action),
      },
    };
  }
}
