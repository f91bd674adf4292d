import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';
import {type ScrollView as NativeScrollView, View} from 'react-native';
import {
  GestureDetector,
  PointerType,
  ScrollView,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import type {ScaleSelection} from '../../records/scaleSelection';
import {noteToggled} from '../../slices/scale';
import {type FrettedNote, LAST_FRET, notesIn, positionId} from '../../theory/neck';
import {type Role, roleOf} from '../../theory/scales';
import {useAppDispatch, useAppSelector} from '../hooks';
import {StringNames} from './captions';
import {geometryOf} from './geometry';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

const WHOLE_NECK = {from: 0, to: LAST_FRET};
const NAMES_WIDTH = 18;
const ROLES_SHOWN: Record<ScaleSelection['fretFilter'], Role[]> = {
  root: ['root'],
  chord: ['root', 'chord'],
  all: ['root', 'chord', 'scale'],
};

export function FretboardView({shown, ...area}: ViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const {scale, strings, labelStyle, span} = shown;
  const filter = useAppSelector(state => state.scale.fretFilter);
  const hidden = useAppSelector(state => state.scale.hiddenNotes);

  const fretWidth = Math.max(48, Math.min(72, area.width / 8, area.height / strings));
  const height = Math.min(area.height, fretWidth * 1.5 * strings);
  const shape = {
    frets: WHOLE_NECK,
    strings,
    height,
    width: fretWidth * (LAST_FRET + 1),
  };
  const geometry = geometryOf(shape);
  const [notes, rings] = useMemo(() => {
    const all = notesIn(scale, strings, WHOLE_NECK).filter(note =>
      ROLES_SHOWN[filter].includes(roleOf(scale.type, note.semitones)),
    );
    return [false, true].map(isHidden =>
      all.filter(note => hidden.includes(positionId(note)) === isHidden),
    );
  }, [scale, strings, filter, hidden]);
  const toggle = useCallback(
    (note: FrettedNote) => void dispatch(noteToggled(positionId(note))),
    [dispatch],
  );

  const tap = useTapGesture({
    // Further than this is a scroll.
    maxDistance: 10,
    onActivate: ({x, y, pointerType}) => {
      if (pointerType === PointerType.KEY) {
        // The focused note answers a key itself.
        return;
      }
      const {string, fret} = geometry.at(x, y);
      [...notes, ...rings]
        .filter(note => note.string === string && note.fret === fret)
        .forEach(toggle);
    },
  });

  const scroller = useRef<NativeScrollView>(null);
  const patternX = Math.max(
    0,
    geometry.x((span.from + span.to) / 2) - (area.width - NAMES_WIDTH) / 2,
  );
  const showPattern = (): void => scroller.current?.scrollTo({x: patternX, animated: false});
  useEffect(showPattern, [patternX]);

  return (
    <View style={{alignItems: 'center', flex: 1, flexDirection: 'row'}}>
      <Svg aria-hidden width={NAMES_WIDTH} height={height} style={{flexShrink: 0}}>
        <StringNames width={NAMES_WIDTH} {...{height, strings}} />
      </Svg>
      <ScrollView ref={scroller} horizontal onContentSizeChange={showPattern}>
        <GestureDetector gesture={tap} touchAction="pan-x">
          <View collapsable={false}>
            <Neck {...shape} {...{scale, labelStyle, notes, rings}} shaded={span} onNote={toggle} />
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}
