import {Component} from 'react';
import {ScrollView} from 'react-native';
import {commonStrings} from '../strings/common';
import {createStylesHook, spacing} from '../theme';
import {Button} from './Button';
import {EmptyState} from './EmptyState';

function CrashView({onRestart}) {
  const styles = useStyles();
  const {title, message, action} = commonStrings.crash;
  return (
    <ScrollView style={styles.view} contentContainerStyle={styles.content}>
      <EmptyState icon="alert-circle-outline" tone="error" title={title} message={message}>
        <Button label={action} onPress={onRestart} />
      </EmptyState>
    </ScrollView>
  );
}

/** Reports a rendering error to `onError`, and offers to mount `children` again. */
export class ErrorBoundary extends Component {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  render() {
    return this.state.hasError ? <CrashView onRestart={() => this.setState({hasError: false})} /> : this.props.children;
  }
}

const useStyles = createStylesHook(({colors}) => ({
  view: {backgroundColor: colors.surface},
  content: {flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: 64},
}));
