import {type ReactElement, useState} from 'react';
import {ScrollView} from 'react-native';
import {Segments} from '../../controls/Segments';
import {DIFFICULTY_NAMES} from '../../labels/songs';
import {countLabel} from '../../labels/units';
import {LOOPS} from '../../loops/catalogue';
import {Detail, GAP, Stack} from '../../Primitives';
import {DIFFICULTIES} from '../../records/song';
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

export function Loops(): ReactElement {
  const [style, setStyle] = useState<string>(ANY);
  const [level, setLevel] = useState<string>(ANY);
  const loops = LOOPS.filter(
    loop => [ANY, loop.style].includes(style) && [ANY, loop.difficulty].includes(level),
  );
  return (
    <SongList
      ids={loops.map(loop => loop.id)}
      empty="No loop has both that style and that level"
      header={
        <Stack style={{padding: GAP}}>
          <ScrollView horizontal>
            <Segments
              label="Style"
              segments={STYLES}
              value={style}
              onChange={setStyle}
              textSize={15}
            />
          </ScrollView>
          <Segments
            label="Difficulty"
            segments={LEVELS}
            value={level}
            onChange={setLevel}
            textSize={15}
          />
          <Detail style={{paddingLeft: 4}}>{countLabel(loops.length, 'loop')}</Detail>
        </Stack>
      }
    />
  );
}
