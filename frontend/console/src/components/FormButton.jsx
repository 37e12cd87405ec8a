import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { toast } from 'react-toastify';
import { reloadReplies } from '../hooks/useReply.js';
import { Button } from './Button.jsx';
import { Dialog } from './Dialog.jsx';
import { Form } from './Form.jsx';

/** A button that opens a Form in a dialog. Once `onSubmit` succeeds it closes and the tables reload. */
export function FormButton({
  label,
  look,
  title = label,
  submitLabel,
  onSubmit,
  ...form
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const cancel = useRef(null);

  async function submit(values) {
    await onSubmit(values);
    setOpen(false);
    toast.success(t('common.saved'));
    reloadReplies();
  }

  const buttons = ({ isDirty, isSubmitting }) => (
    <div className="flex justify-end gap-2 pt-2">
      <Button
        ref={cancel}
        disabled={isSubmitting}
        onClick={() => setOpen(isDirty && !window.confirm(t('common.discard')))}
      >
        {t('common.cancel')}
      </Button>
      <Button type="submit" look="solid" disabled={isSubmitting}>
        {isSubmitting ? t('common.working') : (submitLabel ?? t('common.save'))}
      </Button>
    </div>
  );

  return (
    <>
      <Button look={look} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {isOpen && (
        <Dialog title={title} onDismiss={() => cancel.current.click()}>
          <Form {...form} onSubmit={submit} buttons={buttons} />
        </Dialog>
      )}
    </>
  );
}
