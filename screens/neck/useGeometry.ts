import {useMemo} from 'react';
import {type Geometry, geometryOf, type NeckShape} from './geometry';

/** The same object for as long as the shape is the same, so that layers can skip a redraw. */
export function useGeometry(shape: NeckShape): Geometry {
  const {width, height, from, to, named, strings, leftHanded} = shape;
  return useMemo(
    () => geometryOf({width, height, from, to, named, strings, leftHanded}),
    [width, height, from, to, named, strings, leftHanded],
  );
}
