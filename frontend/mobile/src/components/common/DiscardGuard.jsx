import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';

/** Asks before a form with `unsaved` text is left. The form sets `finished.current` to leave freely. */
export function DiscardGuard({ unsaved, finished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data: { action } }) =>
    finished.current ? navigation.dispatch(action) : setLeaving(action),
  );
  return (
    <ConfirmDialog
      destructive
      visible={Boolean(leaving)}
      title={t('common.discardTitle')}
      text={t('common.discardText')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={() => navigation.dispatch(leaving)}
      onDismiss={() => setLeaving(null)}
    />
  );
}
