import { Component, type ReactNode } from "react";
import { WelcomeLayout } from "../components/account/WelcomeLayout";
import { AppText } from "../components/ui/AppText";
import { Button } from "../components/ui/Button";
import { Card } from "../components/ui/Card";

interface RecoveryBoundaryProps {
  /** Offers a way out of a screen that fails every time. */
  onLeave?(): void;
  children: ReactNode;
}

/** Shows a recovery screen after a render error. The queue lives outside React, so it goes on syncing. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    const { children, onLeave } = this.props;
    if (!this.state.hasFailed) return children;
    return (
      <WelcomeLayout>
        <Card title="This screen ran into a problem">
          <AppText color="secondaryText">
            Everything you recorded is safe on this device and will still sync.
          </AppText>
          <Button label="Try again" onPress={() => this.setState({ hasFailed: false })} />
          {onLeave && <Button label="Go back" variant="secondary" onPress={onLeave} />}
        </Card>
      </WelcomeLayout>
    );
  }
}
