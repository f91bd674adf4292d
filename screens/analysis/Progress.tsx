import type {ReactElement} from 'react';
import styled from 'styled-components/native';
import {Button} from '../../controls/Button';
import {analyseSong, cancelAnalysis} from '../../flows/analysis';
import {Body, Row, Stack} from '../../Primitives';
import {useAppDispatch, useAppSelector} from '../hooks';

const Wide = styled(Stack)`
  flex: 1;
`;

const Bar = styled.View`
  background-color: ${({theme}) => theme.ground};
  height: 14px;
`;

const Filled = styled.View<{$percent: number}>`
  background-color: ${({theme}) => theme.accent};
  flex: 1;
  width: ${({$percent}) => $percent}%;
`;

export function Progress(): ReactElement {
  const dispatch = useAppDispatch();
  const percent = useAppSelector(state => state.analysis.run?.percent ?? 0);
  return (
    <Row>
      <Wide>
        <Body>Finding the key and tempo…</Body>
        <Bar
          accessible
          role="progressbar"
          aria-label="Analysis"
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
        >
          <Filled $percent={percent} />
        </Bar>
      </Wide>
      <Button
        destructive
        label="Cancel analysis"
        icon="close"
        onPress={() => dispatch(cancelAnalysis())}
      />
    </Row>
  );
}

export function Unfinished({failed}: {failed: boolean}): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <Row>
      <Wide>
        <Body>{failed ? 'Analysis failed. The song still plays.' : 'Analysis was stopped.'}</Body>
      </Wide>
      <Button label="Retry" text="Retry" onPress={() => void dispatch(analyseSong())} />
    </Row>
  );
}
