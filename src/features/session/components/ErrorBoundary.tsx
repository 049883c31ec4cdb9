import { Component, type PropsWithChildren } from 'react';

import { Button, IllustratedMessage } from '@/components/common';
import { ScreenBody, ScreenFrame } from '@/components/layout';
import { resetSession } from '@/services/session';

type ErrorBoundaryState = { hasError: boolean };

/** Replaces a screen that failed to render. Its key changes with a session reset, which clears the error. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ScreenFrame>
        <ScreenBody footer={<Button label="Back to the start" onPress={resetSession} />} maxWidth={480}>
          <IllustratedMessage
            illustration="error"
            message="Please start again. If it keeps happening, our staff can help."
            title="Sorry, something went wrong"
          />
        </ScreenBody>
      </ScreenFrame>
    );
  }
}
