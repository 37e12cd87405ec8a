import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { planRequestSchema } from '#rules';
import { askedLevels } from '@/services/planning/rules';

const levelsSchema = planRequestSchema.pick([
  'levelPct',
  'targetPct',
  'battery',
]);
const checkLevels = yupResolver(levelsSchema);

/** The form of a trip's levels, checked by the server's own rule, which also reads the `vehicle`. */
export const useLevelsForm = ({ vehicle, targets, ...modes }) =>
  useForm({
    defaultValues: {
      levelPct: '',
      targetPct: targets.targetPct,
      battery: { levelPct: '', targetPct: targets.batteryTargetPct },
    },
    resolver(typed, ...settings) {
      const figures = levelsSchema.cast(typed, { assert: false });
      return checkLevels(
        { ...askedLevels(figures, modes), vehicle },
        ...settings,
      );
    },
  });
