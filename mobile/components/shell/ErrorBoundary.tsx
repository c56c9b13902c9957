import { t } from 'i18next';
import { Component, type PropsWithChildren } from 'react';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Layout';
import type { CrashReporter } from '@/device/types';

type ErrorBoundaryProps = PropsWithChildren<{ crashReporter: CrashReporter }>;

export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: Error) {
    this.props.crashReporter.recordError(error);
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <Column fill justify="center">
        <EmptyState
          icon="alert-triangle"
          tone="error"
          title={t('common.crash.title')}
          hint={t('common.crash.hint')}
        >
          <Button label={t('common.retry')} onPress={() => this.setState({ hasError: false })} />
        </EmptyState>
      </Column>
    );
  }
}
