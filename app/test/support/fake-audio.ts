import { SAMPLE_RATE, synthesise, TONES } from '../../src/services/notifications/tones';

export const LENGTH_MS = Object.fromEntries(
  TONES.map(tone => [tone, (1000 * synthesise(tone).length) / SAMPLE_RATE]),
);
export const toneOf = file => file.replace(/^.*\/|\.wav$/g, '');

/** react-native-sound and react-native-incall-manager, which share one audio session. */
export class FakeAudio {
  /** The default on iOS, which the mute switch silences. */
  category = 'SoloAmbient';
  inCall = false;
  private forcesSpeaker = false;

  constructor(private os) {}

  get output() {
    const isCallRoute = this.inCall || this.category === 'PlayAndRecord';
    return isCallRoute && !this.forcesSpeaker ? 'earpiece' : 'loudspeaker';
  }

  private setCategory(category, mixes) {
    // To mix, the library also asks for Bluetooth input, and iOS refuses that for playback.
    if (this.os.name === 'android' || !mixes) this.category = category;
  }

  private play(file, player) {
    const isMuted = this.category === 'SoloAmbient' && this.os.settings.silentMode;
    if (!isMuted) this.os.sound(file, this.category, player);
  }

  soundClass() {
    const { os } = this;
    const setCategory = this.setCategory.bind(this);
    const play = this.play.bind(this);
    return class Sound {
      static MAIN_BUNDLE = '';
      static setCategory = setCategory;
      static setActive = () => undefined;
      constructor(
        private file,
        _folder,
        onLoad,
      ) {
        queueMicrotask(() => onLoad(os.settings.playerWorks ? null : { message: 'not found' }));
      }
      getSystemVolume(answer) {
        answer(os.settings.volume);
      }
      getDuration = () => LENGTH_MS[toneOf(this.file)] / 1000;
      play = () => (play(this.file, this), this);
      stop = () => (os.stopSound(this), this);
      release = this.stop;
    };
  }

  inCallModule() {
    const { os } = this;
    let before;
    const takeSession = () => void (os.name === 'ios' && (this.category = 'PlayAndRecord'));
    return {
      start: () => {
        before = this.category;
        this.inCall = os.screenKeptOn = true;
        takeSession();
      },
      stop: () => {
        this.inCall = this.forcesSpeaker = os.screenKeptOn = false;
        this.category = before;
        // It deactivates an iPhone's audio session, which stops every player.
        const cut = os.sounds.filter(
          ({ stream }) => os.name === 'ios' && stream !== 'notification',
        );
        for (const { source } of cut) os.stopSound(source);
      },
      setForceSpeakerphoneOn: flag => {
        this.forcesSpeaker = flag === true;
        takeSession();
      },
      setKeepScreenOn: on => void (os.screenKeptOn = on),
      pokeScreen: ms => os.lightScreen(ms),
    };
  }
}
