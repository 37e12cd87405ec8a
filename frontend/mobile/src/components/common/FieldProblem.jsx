import { useTranslation } from 'react-i18next';
import { HelperText } from 'react-native-paper';
import { describeProblem } from '#rules';

/** A form error: a problem from a schema of #rules, or text that the server worded. */
export function FieldProblem({ error, ...props }) {
  const { i18n } = useTranslation();
  if (!error) return null;
  const { message } = error;
  return (
    <HelperText type="error" role="alert" {...props}>
      {typeof message === 'string'
        ? message
        : describeProblem(message, i18n.language)}
    </HelperText>
  );
}
