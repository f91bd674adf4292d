import type {ReactElement} from 'react';
import {Pressable} from 'react-native';
import {Icon} from '../../controls/Icon';
import {scaleLabel, spoken} from '../../labels/music';
import {Detail, Heading, Row, TARGET} from '../../Primitives';
import {useRoutes} from '../hooks';
import {usePattern} from '../neck/usePattern';

export function ScaleHeader({tight}: {tight: boolean}): ReactElement {
  const routes = useRoutes();
  const {scale, pattern, strings, span} = usePattern();
  const name = scaleLabel(scale);
  const frets = tight ? '' : ` · frets ${span.from}–${span.to}`;
  return (
    <Pressable
      role="button"
      aria-label={`${spoken(name)}, pattern ${pattern}${frets}, ${strings} strings. Choose a scale`}
      onPress={() => routes.navigate('ScalePicker')}
      style={({pressed}) => ({
        flex: 1,
        justifyContent: 'center',
        minHeight: TARGET,
        opacity: pressed ? 0.6 : 1,
        paddingLeft: 4,
      })}
    >
      <Row style={{gap: 0}}>
        <Heading
          adjustsFontSizeToFit
          numberOfLines={1}
          style={{flexShrink: 1, fontSize: tight ? 17 : 22}}
        >
          {name}
        </Heading>
        <Icon name="menu-down" size={22} />
      </Row>
      <Detail adjustsFontSizeToFit maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {`Pattern ${pattern}${frets} · ${strings} strings`}
      </Detail>
    </Pressable>
  );
}
