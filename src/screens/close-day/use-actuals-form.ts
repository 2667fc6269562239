import { NO_ACTUALS } from '../../domain/day-plan';
import { allowBlank } from '../../domain/input/parsers';
import type { LocalDate } from '../../domain/local-date';
import { toKm } from '../../domain/units';
import { useLocalization } from '../shared/use-localization';
import { useParsedForm } from '../shared/use-parsed-form';
import { useServiceData } from '../shared/use-service-data';

export function useActualsForm(date: LocalDate) {
  const { parsers, formatFieldValue, formatMoneyField } = useLocalization();
  const { actualPayout, actualDistanceMetres } = useServiceData(
    ({ plans }) => plans.findPlan(date) ?? NO_ACTUALS,
    [date],
  );
  const fieldParsers = {
    actualPayout: allowBlank(parsers.amountOrZero, null),
    actualDistanceMetres: allowBlank(parsers.dayDistanceMetres, null),
  };
  return useParsedForm(fieldParsers, {
    actualPayout: formatMoneyField(actualPayout),
    actualDistanceMetres: actualDistanceMetres === null ? '' : formatFieldValue(toKm(actualDistanceMetres)),
  });
}

export type ActualsForm = ReturnType<typeof useActualsForm>;
