import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {HeadingButton} from '../../controls/HeadingButton';
import {scaleLabel, spoken} from '../../labels/music';
import {Detail, TYPE} from '../../Primitives';
import {useRoutes} from '../hooks';
import {usePattern} from '../neck/usePattern';

export function ScaleHeader({tight}: {tight: boolean}): ReactElement {
  const routes = useRoutes();
  const {scale, pattern, span, settings} = usePattern();
  const {strings} = settings;
  const name = scaleLabel(scale);
  const frets = tight ? '' : ` · frets ${span.from}–${span.to}`;
  return (
    <HeadingButton
      label={`${spoken(name)}, pattern ${pattern}${frets}, ${strings} strings. Choose a scale`}
      title={name}
      icon="menu-down"
      textSize={tight ? TYPE.body : TYPE.title}
      onPress={() => routes.navigate('ScalePicker')}
      style={styles.header}
    >
      <Detail adjustsFontSizeToFit maxFontSizeMultiplier={1.3} numberOfLines={1}>
        {`Pattern ${pattern}${frets} · ${strings} strings`}
      </Detail>
    </HeadingButton>
  );
}

const styles = StyleSheet.create({header: {flex: 1}});
