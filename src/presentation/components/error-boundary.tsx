import { messages } from '@presentation/i18n/messages';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Button } from './button';
import { Page } from './page';
import { StatusView } from './status-view';

interface ErrorBoundaryState {
  readonly hasError: boolean;
}

/** Replaces a tree that threw while rendering. Retry mounts it again. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <StatusView icon="flame-outline" {...messages.common.crash}>
          <Button label={messages.common.retry} onPress={() => this.setState({ hasError: false })} />
        </StatusView>
      </Page>
    );
  }
}
