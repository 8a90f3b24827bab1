export interface Option<Value> {
  value: Value;
  label: string;
  /** Shown while the option is selected. */
  description: string;
}

interface OptionGroupProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: unknown;
  onSelect: (value: Value) => void;
}

export function OptionGroup<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: OptionGroupProps<Value>) {
  return (
    <div role="group" aria-label={title} className="option-group">
      <h2>{title}</h2>
      <div className="chips">
        {options.map(({ value, label }) => (
          <button
            key={label}
            className="chip"
            aria-pressed={value === selectedValue}
            onClick={() => onSelect(value)}
          >
            {label}
          </button>
        ))}
      </div>
      <p>{options.find(({ value }) => value === selectedValue)?.description}</p>
    </div>
  );
}
