import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '@/components/common/StateMessage';
import { reportError } from '@/device/crashReports';
import { useReload } from '@/hooks/useServerData';

function Failed({ resetErrorBoundary }) {
  const { t } = useTranslation();
  const reload = useReload();
  // It may be a reply that could not be drawn.
  const retry = () => reload().then(resetErrorBoundary);
  return (
    <StateMessage
      icon="alert-circle-outline"
      title={t('common.screenFailed')}
      text={t('common.screenFailedHint')}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

/** Puts a message in place of what throws while it is drawn, which would otherwise blank the whole app. */
export const ErrorGuard = ({ children }) => (
  <ErrorBoundary FallbackComponent={Failed} onError={reportError}>
    {children}
  </ErrorBoundary>
);

/** A navigator's `screenLayout`. The header and the tabs outlive a screen's error. */
export const guardedScreen = ({ children }) => (
  <ErrorGuard>{children}</ErrorGuard>
);
