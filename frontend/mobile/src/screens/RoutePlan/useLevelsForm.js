import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { planRequestSchema } from '#rules';
import { askedLevels } from '@/services/planning/requestRules';

const levelsSchema = planRequestSchema.pick([
  'levelPct',
  'targetPct',
  'battery',
]);
const checkLevels = yupResolver(levelsSchema);

const pairAt = targetPct => ({ levelPct: '', targetPct, isTargetTyped: false });

/**
 * The `form` of a trip's levels, checked by the server's own rule, which also reads the `vehicle`.
 * `asked` is what it would send as it stands.
 */
export function useLevelsForm({ vehicle, targets, onlyNeeded }) {
  const askedBy = typed =>
    askedLevels(levelsSchema.cast(typed, { assert: false }), onlyNeeded);
  const form = useForm({
    defaultValues: {
      ...pairAt(targets.targetPct),
      ownBattery: false,
      battery: pairAt(targets.batteryTargetPct),
    },
    resolver: (typed, ...settings) =>
      checkLevels({ ...askedBy(typed), vehicle }, ...settings),
  });
  return { form, asked: askedBy(useWatch({ control: form.control })) };
}
