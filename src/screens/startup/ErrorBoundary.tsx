import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { classifyFault, type StartupFault } from '../../services/startup/startupFault';
import { FaultRecovery } from './FaultRecovery';

interface ErrorBoundaryState {
  fault: StartupFault | null;
}

/** Start-up reads only a few pages, so damage elsewhere in the file surfaces during a render. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { fault: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { fault: classifyFault(error) };
  }

  override render(): ReactNode {
    const { fault } = this.state;
    return fault === null ? this.props.children : <FaultRecovery fault={fault} />;
  }
}
