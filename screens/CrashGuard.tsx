import {Component, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {Button} from '../controls/Button';
import {Detail, Form, Ground, Sentence} from '../Primitives';

interface CrashGuardProps {
  children: ReactNode;
}

/** Inside the store and outside the stack: data and music go on, and the stack starts afresh. */
export class CrashGuard extends Component<CrashGuardProps, {error: Error | null}> {
  state: {error: Error | null} = {error: null};

  static getDerivedStateFromError(error: Error): {error: Error} {
    return {error};
  }

  render(): ReactNode {
    const {error} = this.state;
    if (!error) {
      return this.props.children;
    }
    return (
      <Ground>
        <SafeAreaView style={StyleSheet.absoluteFill}>
          <Form>
            <Sentence role="alert">
              This screen ran into a problem. Your songs and settings are safe.
            </Sentence>
            <Button
              primary
              label="Back to Practice"
              text="Back to Practice"
              onPress={() => this.setState({error: null})}
            />
            <Detail>{error.message}</Detail>
          </Form>
        </SafeAreaView>
      </Ground>
    );
  }
}
