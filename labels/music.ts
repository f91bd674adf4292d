import {FORMULAS, type Key, type Scale, type ScaleType} from '../theory/scales';
import {rootName} from '../theory/spelling';

export const SCALE_TYPE_NAMES: Record<ScaleType, string> = {
  major: 'Major',
  minor: 'Minor',
  pentaMajor: 'Major pentatonic',
  pentaMinor: 'Minor pentatonic',
  bluesMajor: 'Major blues',
  bluesMinor: 'Minor blues',
};

export function keyLabel(key: Key): string {
  return `${rootName(key)} ${key.mode}`;
}

export function scaleLabel({type, keyRoot}: Scale): string {
  return `${rootName({keyRoot, mode: FORMULAS[type].mode})} ${SCALE_TYPE_NAMES[type].toLowerCase()}`;
}

/** Screen readers skip ♭ and ♯, or read them as "music flat sign". */
export function spoken(text: string): string {
  return text
    .replace(/♭(?=\d)/g, 'flat ')
    .replace(/♭/g, ' flat')
    .replace(/♯/g, ' sharp');
}
