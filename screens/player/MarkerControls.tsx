import type {ReactElement} from 'react';
import {Button} from '../../controls/Button';
import {
  clearMarkers,
  type Marker,
  moveMarker,
  NUDGE_MS,
  setMarker,
  toggleLooping,
} from '../../flows/markers';
import {timeLabel} from '../../labels/time';
import {Body, Row} from '../../Primitives';
import {selectAbLoop} from '../../slices/selectors';
import {useAppDispatch, useAppSelector} from '../hooks';

function MarkerRow({marker, ms}: {marker: Marker; ms?: number}): ReactElement {
  const dispatch = useAppDispatch();
  const nudge = (by: number): void => dispatch(moveMarker(marker, (ms ?? 0) + by));
  return (
    <Row>
      <Button
        grow
        label={`Set ${marker}`}
        text={`Set ${marker}`}
        onPress={() => dispatch(setMarker(marker))}
      />
      <Button
        label={`Move ${marker} earlier`}
        icon="chevron-left"
        disabled={ms === undefined}
        onPress={() => nudge(-NUDGE_MS)}
      />
      <Body
        maxFontSizeMultiplier={1.3}
        style={{fontVariant: ['tabular-nums'], minWidth: 78, textAlign: 'center'}}
      >
        {ms === undefined ? '–' : timeLabel(ms, 2)}
      </Body>
      <Button
        label={`Move ${marker} later`}
        icon="chevron-right"
        disabled={ms === undefined}
        onPress={() => nudge(NUDGE_MS)}
      />
    </Row>
  );
}

export function MarkerControls(): ReactElement {
  const dispatch = useAppDispatch();
  const loop = useAppSelector(selectAbLoop);
  return (
    <>
      <MarkerRow marker="A" ms={loop?.aMs} />
      <MarkerRow marker="B" ms={loop?.bMs} />
      <Row>
        <Button
          grow
          label="Loop A–B"
          text="Loop A–B"
          selected={loop?.enabled}
          disabled={loop?.bMs === undefined}
          onPress={() => dispatch(toggleLooping())}
          style={{flexBasis: 0}}
        />
        <Button
          grow
          destructive
          label="Clear A and B"
          text="Clear"
          disabled={loop?.aMs === undefined}
          onPress={() => dispatch(clearMarkers())}
          style={{flexBasis: 0}}
        />
      </Row>
    </>
  );
}
