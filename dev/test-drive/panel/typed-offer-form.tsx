import { type SubmitEvent, useState } from 'react';
import { COUNTRIES, type NumberRange } from '../../../src/domain/countries';
import { parseNumber } from '../../../src/domain/input/parse-number';
import { getSampleOffer, type OfferNumbers } from '../../cards/sample-offers';
import { useAppLocalization, usePanelMessages } from '../phone-context';

type Field = NumberRange & { name: keyof OfferNumbers; maxDecimals: number };

/** What a card can print, which is wider than what the reader accepts. */
const FIELDS: Field[] = [
  { name: 'fare', min: 1, max: 9_999_999, maxDecimals: 2 },
  { name: 'pickupKm', min: 0, max: 999, maxDecimals: 1 },
  { name: 'pickupMin', min: 0, max: 999, maxDecimals: 0 },
  { name: 'tripKm', min: 0.1, max: 999, maxDecimals: 1 },
  { name: 'tripMin', min: 1, max: 999, maxDecimals: 0 },
];

const UNIT_PATTERN = /^\$|(km|min)$/i;

export function TypedOfferForm({ onSubmit }: { onSubmit(numbers: OfferNumbers): void }) {
  const { offers } = usePanelMessages();
  const { country, formatNumber } = useAppLocalization();
  const [invalidField, setInvalidField] = useState<Field | null>(null);
  const defaults = getSampleOffer('good', country);

  function handleSubmit(event: SubmitEvent<HTMLFormElement>) {
    event.preventDefault();
    const formData = new FormData(event.currentTarget);
    const numbers = { ...defaults };
    for (const field of FIELDS) {
      const syntax = { maxDecimals: field.maxDecimals, unitPattern: UNIT_PATTERN };
      const parsed = parseNumber(String(formData.get(field.name)), syntax, COUNTRIES[country]);
      if (!parsed.ok || parsed.value < field.min || parsed.value > field.max) return setInvalidField(field);
      numbers[field.name] = parsed.value;
    }
    setInvalidField(null);
    onSubmit(numbers);
  }

  const describeError = ({ name, min, max, maxDecimals }: Field) =>
    offers.invalidNumber(offers.fields[name], formatNumber(min), formatNumber(max), maxDecimals);

  return (
    <form className="stack" onSubmit={handleSubmit}>
      <div className="offer-fields">
        {FIELDS.map(({ name }) => (
          <label key={name}>
            <span className="note">{offers.fields[name]}</span>
            <input
              className="field"
              name={name}
              inputMode="decimal"
              autoComplete="off"
              defaultValue={defaults[name]}
              aria-invalid={name === invalidField?.name}
            />
          </label>
        ))}
      </div>
      {invalidField && (
        <p role="alert" className="error">
          {describeError(invalidField)}
        </p>
      )}
      <button type="submit" className="button">
        {offers.sendTyped}
      </button>
    </form>
  );
}
