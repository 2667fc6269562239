import { useId } from 'react';
import './controls.css';

interface SwitchProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function Switch({ label, isOn, onChange }: SwitchProps) {
  return (
    <label className="row">
      {label}
      <input
        className="switch"
        type="checkbox"
        role="switch"
        aria-checked={isOn}
        checked={isOn}
        onChange={({ target }) => onChange(target.checked)}
      />
    </label>
  );
}

interface RadioGroupProps<Value extends string> {
  label: string;
  values: readonly Value[];
  valueLabels: Record<NoInfer<Value>, string>;
  selectedValue: Value;
  onChange(value: NoInfer<Value>): void;
}

export function RadioGroup<Value extends string>({
  label,
  values,
  valueLabels,
  selectedValue,
  onChange,
}: RadioGroupProps<Value>) {
  const name = useId();
  return (
    <div className="row" role="radiogroup" aria-label={label}>
      {label}
      <div className="segments">
        {values.map((value) => (
          <label key={value}>
            <input
              className="cover"
              type="radio"
              name={name}
              checked={value === selectedValue}
              onChange={() => onChange(value)}
            />
            {valueLabels[value]}
          </label>
        ))}
      </div>
    </div>
  );
}
