import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { REPORT_MAX_CHARACTERS, REPORT_TYPES, reportSchema } from '#rules';
import { ActionButton } from '@/components/common/ActionButton';
import { DiscardGuard } from '@/components/common/DiscardGuard';
import { FieldProblem } from '@/components/common/FieldProblem';
import { FormChoices } from '@/components/common/FormChoices';
import { FormField } from '@/components/common/FormField';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { useReports } from '@/hooks/useReports';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useToast } from '@/hooks/useToast';

const schema = reportSchema.pick(['type', 'text']);

export function ReportScreen({
  navigation,
  route: {
    params: { station },
  },
}) {
  const { t } = useTranslation();
  const toast = useToast();
  const { submit } = useReports(station.id);
  const {
    control,
    handleSubmit,
    setError,
    watch,
    formState: { errors, isSubmitting },
  } = useSchemaForm(schema, {
    type: station.kind === 'fuel' ? 'wrongPrice' : 'wrongStatus',
    text: '',
  });
  const text = watch('text');
  const finished = useRef(false);

  const send = handleSubmit(async report => {
    finished.current = true;
    try {
      toast(t(`report.${await submit(report)}`));
      if (navigation.isFocused()) navigation.goBack();
    } catch ({ message }) {
      finished.current = false;
      setError('root', { message });
    }
  });
  const footer = (
    <>
      <FieldProblem error={errors.root} />
      <ActionButton loading={isSubmitting} onPress={send}>
        {t('report.send')}
      </ActionButton>
    </>
  );
  return (
    <ScreenFrame footer={footer}>
      <Text variant="titleLarge">{station.name}</Text>
      <FormChoices
        control={control}
        paired
        name="type"
        label={t('report.type')}
        options={REPORT_TYPES.map(value => ({
          value,
          label: t(`report.types.${value}`),
        }))}
      />
      <FormField
        multiline
        control={control}
        name="text"
        label={t('report.text')}
        hint={`${text.length} / ${REPORT_MAX_CHARACTERS}`}
        contentStyle={styles.text}
      />
      <DiscardGuard unsaved={text.trim() !== ''} finished={finished} />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ text: { minHeight: 140 } });
