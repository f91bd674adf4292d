import {StackActions} from '@react-navigation/native';
import type {Services} from '../flows/flow';
import {navigation} from './routes';

function currentRoute(): string | undefined {
  return navigation.isReady() ? navigation.getCurrentRoute()?.name : undefined;
}

export const openAnalysisSheet: Services['openAnalysisSheet'] = () => {
  const isWelcome = currentRoute() === 'Practice';
  if (isWelcome) {
    navigation.navigate('Analysis', {firstLoad: true});
  }
  return isWelcome;
};

export const showPractice: Services['showPractice'] = () => {
  if (navigation.isReady() && currentRoute() !== 'Practice') {
    navigation.dispatch(StackActions.popTo('Practice'));
  }
};
