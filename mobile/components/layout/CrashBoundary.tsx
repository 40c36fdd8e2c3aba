import { Component, type ReactNode } from 'react';
import { t } from '@/locales';
import { Button } from '../buttons/Button';
import { Doorway } from './Doorway';

type Props = {
  onCrash(error: unknown): unknown;
  /** Told whether it follows a crash, so that it need not reopen the screen that broke. */
  children(isRecovering: boolean): ReactNode;
};
type State = { phase: 'running' | 'crashed' | 'recovered' };

/** React offers error boundaries only as classes. */
export class CrashBoundary extends Component<Props, State> {
  state: State = { phase: 'running' };

  static getDerivedStateFromError(): State {
    return { phase: 'crashed' };
  }

  componentDidCatch(error: unknown): void {
    this.props.onCrash(error);
  }

  render(): ReactNode {
    const { phase } = this.state;
    if (phase !== 'crashed') return this.props.children(phase === 'recovered');
    return (
      <Doorway title={t('telemetry.crashTitle')} message={t('telemetry.crashMessage')}>
        <Button
          label={t('telemetry.backToToday')}
          onPress={() => this.setState({ phase: 'recovered' })}
        />
      </Doorway>
    );
  }
}
