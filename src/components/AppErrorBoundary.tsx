import {Component, type ReactNode} from 'react';
import type {CrashReporter} from '../platform/device';
import {ErrorState, Screen} from './ui';

interface AppErrorBoundaryProps {
  crashReporter: CrashReporter;
  children: ReactNode;
}

interface AppErrorBoundaryState {
  error: unknown;
}

export class AppErrorBoundary extends Component<AppErrorBoundaryProps, AppErrorBoundaryState> {
  override state: AppErrorBoundaryState = {error: null};

  static getDerivedStateFromError(error: unknown): AppErrorBoundaryState {
    return {error};
  }

  override componentDidCatch(error: unknown): void {
    this.props.crashReporter.reportError(error);
  }

  override render(): ReactNode {
    const {error} = this.state;
    return error ? (
      <Screen>
        <ErrorState error={error} onRetry={() => this.setState({error: null})} />
      </Screen>
    ) : (
      this.props.children
    );
  }
}
