import {type ReactElement, useCallback, useEffect, useMemo, useRef} from 'react';
import {type ScrollView as NativeScrollView, StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  PointerType,
  ScrollView,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg from 'react-native-svg';
import {TARGET} from '../../Primitives';
import type {ScaleSelection} from '../../records/scaleSelection';
import {noteToggled} from '../../slices/scale';
import {type FrettedNote, LAST_FRET, notesIn, positionId, widened} from '../../theory/neck';
import {type Role, roleOf} from '../../theory/scales';
import {useAppDispatch, useAppSelector} from '../hooks';
import {StringNames} from './captions';
import {geometryOf, NAMES_WIDTH} from './geometry';
import {Neck} from './Neck';
import type {ViewProps} from './usePattern';

const WHOLE_NECK = {from: 0, to: LAST_FRET};
const ROLES_SHOWN: Record<ScaleSelection['fretFilter'], Role[]> = {
  root: ['root'],
  chord: ['root', 'chord'],
  all: ['root', 'chord', 'scale'],
};

export function FretboardView({shown, width, height}: ViewProps): ReactElement {
  const dispatch = useAppDispatch();
  const {settings, scale, span} = shown;
  const {strings, leftHanded} = settings;
  const filter = useAppSelector(state => state.scale.fretFilter);
  const hidden = useAppSelector(state => state.scale.hiddenNotes);

  // Whole frets fill the window, so that no note is sliced.
  const windowWidth = width - NAMES_WIDTH;
  const leastFretWidth = Math.max(TARGET, Math.min(width / 8, height / (strings + 1)));
  const fretsInView = Math.min(LAST_FRET + 1, Math.floor(windowWidth / leastFretWidth));
  const fretWidth = windowWidth / fretsInView;
  const shape = {...WHOLE_NECK, height, width: fretWidth * (LAST_FRET + 1)};
  const geometry = geometryOf({...shape, strings, leftHanded});
  const notes = useMemo(
    () =>
      notesIn(scale, strings, WHOLE_NECK).filter(note =>
        ROLES_SHOWN[filter].includes(roleOf(scale.type, note.semitones)),
      ),
    [scale, strings, filter],
  );
  const faint = notes.filter(note => hidden.includes(positionId(note)));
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
      notes.filter(note => note.string === string && note.fret === fret).forEach(toggle);
    },
  });

  const scroller = useRef<NativeScrollView>(null);
  const patternX = geometry.across(widened(span, fretsInView)).x;
  const showPattern = (): void => scroller.current?.scrollTo({x: patternX, animated: false});
  useEffect(showPattern, [patternX]);

  return (
    <View style={leftHanded ? styles.leftHanded : styles.rightHanded}>
      <Svg aria-hidden width={NAMES_WIDTH} height={height} style={styles.names}>
        <StringNames geometry={geometry} x={NAMES_WIDTH / 2} />
      </Svg>
      <ScrollView
        ref={scroller}
        horizontal
        snapToInterval={fretWidth}
        onContentSizeChange={showPattern}
      >
        <GestureDetector gesture={tap} touchAction="pan-x">
          <View collapsable={false}>
            <Neck {...shape} {...{settings, notes, hidden, faint}} shaded={span} onNote={toggle} />
          </View>
        </GestureDetector>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  rightHanded: {flex: 1, flexDirection: 'row'},
  leftHanded: {flex: 1, flexDirection: 'row-reverse'},
  names: {flexShrink: 0},
});
