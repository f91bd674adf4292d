import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Segments} from '../../controls/Segments';
import {DIFFICULTY_NAMES} from '../../labels/songs';
import {countLabel} from '../../labels/units';
import {LOOPS} from '../../loops/catalogue';
import {Detail} from '../../Primitives';
import {DIFFICULTIES} from '../../records/song';
import {keptChoice} from './keptChoice';
import {ListHeader} from './parts';
import {SongList} from './SongList';

const ANY = '';
const STYLES = [
  {value: ANY, label: 'All styles'},
  ...[...new Set(LOOPS.map(loop => loop.style))].map(value => ({value, label: value})),
];
const LEVELS = [
  {value: ANY, label: 'All levels'},
  ...DIFFICULTIES.map(value => ({value, label: DIFFICULTY_NAMES[value]})),
];

const useStyle = keptChoice<string>(ANY);
const useLevel = keptChoice<string>(ANY);

export function Loops(): ReactElement {
  const [style, setStyle] = useStyle();
  const [level, setLevel] = useLevel();
  const loops = LOOPS.filter(
    loop => [ANY, loop.style].includes(style) && [ANY, loop.difficulty].includes(level),
  );
  return (
    <SongList
      ids={loops.map(loop => loop.id)}
      empty="No loop has both that style and that level"
      header={
        <ListHeader>
          <Segments
            label="Style"
            segments={STYLES}
            value={style}
            onChange={setStyle}
            wraps
            style={styles.styles}
          />
          <Segments label="Difficulty" segments={LEVELS} value={level} onChange={setLevel} />
          <Detail style={styles.count}>{countLabel(loops.length, 'loop')}</Detail>
        </ListHeader>
      }
    />
  );
}

const styles = StyleSheet.create({
  styles: {marginBottom: 6},
  count: {paddingLeft: 4},
});
