import type {AudioContext} from 'react-native-audio-api';
import type {Message} from '../../stretcher/browser/worklet';
import type {Stretcher} from './stretcherContract';

/** Beside the page: see web/workletFiles.mts. */
const urlOf = (name: string): string => new URL(`stretcher/${name}`, document.baseURI).href;

export async function openStretcher(library: AudioContext): Promise<Stretcher> {
  const context = (library as unknown as {context: BaseAudioContext}).context;
  if (!isSecureContext) {
    throw new Error('A browser plays songs only from localhost or over HTTPS.');
  }
  const [code] = await Promise.all([
    fetch(urlOf('stretcher.wasm')).then(response => response.arrayBuffer()),
    context.audioWorklet.addModule(urlOf('worklet.js')),
  ]);
  const node = new AudioWorkletNode(context, 'stretcher', {
    numberOfInputs: 0,
    outputChannelCount: [2],
    processorOptions: {code},
  });
  await new Promise((resolve, reject) => {
    node.port.onmessage = resolve;
    node.onprocessorerror = () => reject(new Error('This browser cannot run the player.'));
  });
  const send = (message: Message, moved: Transferable[] = []): void =>
    node.port.postMessage(message, moved);

  return {
    connect: output => void node.connect((output as unknown as {node: AudioNode}).node),
    hold(buffer) {
      // A worklet shares no memory with the page, so it is given a copy.
      const channels = Array.from({length: buffer?.numberOfChannels ?? 0}, (_, n) =>
        buffer!.getChannelData(n).slice(),
      );
      send(
        {kind: 'hold', channels},
        channels.map(channel => channel.buffer),
      );
    },
    play: fields => send({kind: 'play', fields}),
    stop: () => send({kind: 'stop'}),
    muteBass: muted => send({kind: 'muteBass', muted}),
  };
}
