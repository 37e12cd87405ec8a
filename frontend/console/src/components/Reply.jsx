import { useTranslation } from 'react-i18next';
import { TableVersion } from '../hooks/useTableVersion.js';
import { Button } from './Button.jsx';
import { Problem } from './Problem.jsx';

export const Placeholder = props => (
  <p className="sheet p-10 text-center text-sm text-ink-soft" {...props} />
);

/** Shows `children(data)` of a useReply, or that it is loading. A failure shows above the last data. */
export function Reply({ of: { data, error, mutate }, children }) {
  const { t } = useTranslation();
  return (
    <>
      {error && (
        <Problem>
          {error.message}
          <Button onClick={() => mutate()}>{t('common.retry')}</Button>
        </Problem>
      )}
      {data && (
        <TableVersion value={data.version}>{children(data)}</TableVersion>
      )}
      {!data && !error && (
        <Placeholder role="status">{t('common.loading')}</Placeholder>
      )}
    </>
  );
}
