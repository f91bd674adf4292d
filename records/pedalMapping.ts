import * as v from 'valibot';
import {noRepeats} from './fields';

export const PEDAL_ACTIONS = [
  'playPause',
  'nextView',
  'prevView',
  'nextPattern',
  'setAB',
  'restart',
  'nextSong',
] as const;

export type PedalAction = (typeof PEDAL_ACTIONS)[number];

export interface PedalMapping {
  action: PedalAction;
  keyCode: string;
}

export const pedalMappingsSchema = v.pipe(
  v.array(v.object({action: v.picklist(PEDAL_ACTIONS), keyCode: v.pipe(v.string(), v.nonEmpty())})),
  noRepeats('key', mapping => mapping.keyCode),
);

/** What page turners send in their usual modes. */
export const DEFAULT_PEDAL_MAPPINGS: PedalMapping[] = [
  ...['ArrowDown', 'ArrowRight', 'PageDown'].map(keyCode => ({
    action: 'playPause' as const,
    keyCode,
  })),
  ...['ArrowUp', 'ArrowLeft', 'PageUp'].map(keyCode => ({action: 'setAB' as const, keyCode})),
];
