import { useTranslation } from 'react-i18next';
import { formatNumber } from '../utils/format.js';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';
import { Notice } from './Notice.jsx';
import { Titled } from './Titled.jsx';

/** What an import took, and what it skipped and why. */
export function ImportReport({
  report: { kind, files, counts, labels, skipped, held, notes },
  onClose,
}) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={`${t('feeds.imported')}: ${t(`feedKind.${kind}`)}`}
      onDismiss={onClose}
    >
      <p className="text-sm wrap-anywhere text-ink-soft">
        {files.map(({ name }) => name).join(', ')}
      </p>
      {held.count > 0 && (
        <Notice>
          {t('feeds.held', { number: formatNumber(held.count) })}
          {held.examples.map(example => (
            <span key={example} className="mt-1 block text-xs">
              {example}
            </span>
          ))}
        </Notice>
      )}
      <dl className="text-sm tabular-nums">
        {Object.entries(counts).map(([noun, count]) => (
          <div
            key={noun}
            className="flex justify-between gap-4 border-b border-rule py-2"
          >
            <dt>{labels[noun]}</dt>
            <dd className="font-semibold">{formatNumber(count)}</dd>
          </div>
        ))}
      </dl>
      {skipped.map(({ reason, count, examples }) => (
        <div key={reason} className="text-sm">
          <Titled
            title={t('feeds.skipped', { number: formatNumber(count), reason })}
            detail={examples.join('; ')}
          />
        </div>
      ))}
      {notes.map(note => (
        <Notice key={note}>{note}</Notice>
      ))}
      <div className="flex justify-end">
        <Button onClick={onClose}>{t('common.close')}</Button>
      </div>
    </Dialog>
  );
}
