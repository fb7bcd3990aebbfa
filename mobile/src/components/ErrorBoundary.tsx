import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import type { CrashReporter } from '../services/index.ts';
import { EmptyState } from './ui/index.ts';

function CrashNotice({ onReturnHome }: { onReturnHome: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="main" className="flex-1 justify-center bg-page p-4">
      <EmptyState
        icon={TriangleAlert}
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ label: t('common.backToHome'), variant: 'primary', onPress: onReturnHome }}
      />
    </View>
  );
}

interface ErrorBoundaryProps {
  crashReporter: CrashReporter | null;
  children: ReactNode;
}

/** Recovers by mounting the navigator anew. The store is above it, so no data is lost. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override componentDidCatch(error: Error): void {
    this.props.crashReporter?.reportError(error);
  }

  private readonly returnHome = (): void => {
    // In a browser the navigator would reopen the failed screen from its address.
    if (Platform.OS === 'web') history.replaceState(null, '', '/');
    this.setState({ hasError: false });
  };

  override render(): ReactNode {
    return this.state.hasError ? (
      <CrashNotice onReturnHome={this.returnHome} />
    ) : (
      this.props.children
    );
  }
}
