// Runs in the page before the app. It passes what the app sends to the speaker through a recorder.
(() => {
  const RECORDER = `registerProcessor('recorder', class extends AudioWorkletProcessor {
    constructor() {
      super();
      this.port.onmessage = ({data}) => (this.recording = data);
    }
    process([input]) {
      if (this.recording) this.port.postMessage(input[0] ?? new Float32Array(128));
      return true;
    }
  })`;
  const realDestination = Object.getOwnPropertyDescriptor(
    window.BaseAudioContext.prototype,
    'destination',
  ).get;
  const SAMPLE_RATE = 48000;
  const taps = new WeakMap();
  let onBlock = () => {};
  let live;
  let port;
  const setRecording = on => port.then(ready => ready.postMessage(on));

  function tapOf(context) {
    const tap = context.createGain();
    tap.connect(realDestination.call(context));
    const url = URL.createObjectURL(new Blob([RECORDER], {type: 'text/javascript'}));
    port = context.audioWorklet.addModule(url).then(() => {
      const recorder = new window.AudioWorkletNode(context, 'recorder', {numberOfOutputs: 0});
      recorder.port.onmessage = ({data}) => onBlock(data);
      tap.connect(recorder);
      return recorder.port;
    });
    taps.set(context, tap);
    live = context;
    return tap;
  }

  Object.defineProperty(window.AudioContext.prototype, 'destination', {
    get() {
      return taps.get(this) ?? tapOf(this);
    },
  });

  // The rate that the tests' measurements assume, whatever this machine's sound card has.
  window.AudioContext = class extends window.AudioContext {
    constructor(options) {
      super({...options, sampleRate: SAMPLE_RATE});
    }
  };

  window.speakerClock = () => live.currentTime;

  /** The next `seconds` of the left channel. A suspended context is silence. */
  window.recordSpeaker = seconds =>
    new Promise(resolve => {
      const samples = new Float32Array(128 * Math.ceil((seconds * SAMPLE_RATE) / 128));
      let filled = 0;
      const finish = () => {
        onBlock = () => {};
        setRecording(false);
        clearInterval(watchdog);
        resolve(samples);
      };
      const watchdog = setInterval(() => live?.state !== 'running' && finish(), 1000);
      setRecording(true);
      onBlock = block => {
        samples.set(block, filled);
        filled += 128;
        if (filled === samples.length) {
          finish();
        }
      };
    });
})();
