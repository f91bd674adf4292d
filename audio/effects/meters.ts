import type {AnalyserNode, AudioNode} from 'react-native-audio-api';
import type {Meters} from '../contract';
import type {Compressor} from './compressor';
import {FULL_DB} from './dynamics';
import type {Nodes} from './Nodes';
import {Probe} from './Probe';

/** Bins 5.9 Hz apart at 48 kHz: fine enough to show a low E apart from the A above it. */
const FFT_SIZE = 8192;

/** The live meters. Any number may be open, and they share their analysers. */
export class MeterBridge {
  private readonly spectrumProbe: Probe;
  private reductionProbe: Probe | undefined;
  private readonly opened = new Set<Meters>();

  /** `output` is the chain's last bus, and `compressor` gives the compressor while it runs. */
  constructor(
    private readonly nodes: Nodes,
    output: AudioNode,
    destination: AudioNode,
    private readonly compressor: () => Compressor | undefined,
  ) {
    const options = {fftSize: FFT_SIZE, smoothingTimeConstant: 0.5};
    this.spectrumProbe = new Probe(nodes, output, destination, options);
  }

  open(): Meters {
    const analyser = this.spectrumProbe.attach();
    const binsDb = new Float32Array(FFT_SIZE / 2);
    const sample = new Float32Array(1);
    const meters: Meters = {
      spectrum: () => {
        analyser.getFloatFrequencyData(binsDb);
        return {binsDb, topHz: this.nodes.context.sampleRate / 2};
      },
      gainReductionDb: () => {
        const source = this.opened.has(meters) ? this.attachReduction() : undefined;
        source?.getFloatTimeDomainData(sample);
        return source ? Math.max(0, sample[0] * FULL_DB) : 0;
      },
      close: () => {
        this.opened.delete(meters);
        if (this.opened.size === 0) {
          this.spectrumProbe.detach();
          this.reductionProbe?.detach();
        }
      },
    };
    this.opened.add(meters);
    this.attachReduction();
    return meters;
  }

  private attachReduction(): AnalyserNode | undefined {
    const probe = this.compressor()?.reductionProbe;
    this.reductionProbe = probe ?? this.reductionProbe;
    return probe?.attach();
  }
}
