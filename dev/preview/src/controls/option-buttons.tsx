import type { ReactElement } from 'react';

interface OptionButtonsProps<Value extends string> {
  labels: Record<Value, string>;
  selectedValue?: string;
  isDisabled?: boolean;
  onSelect: (value: Value) => void;
}

export function OptionButtons<Value extends string>(props: OptionButtonsProps<Value>): ReactElement[] {
  const { labels, selectedValue, isDisabled, onSelect } = props;
  return (Object.keys(labels) as Value[]).map((value) => (
    <button
      key={value}
      aria-pressed={selectedValue === undefined ? undefined : value === selectedValue}
      disabled={isDisabled}
      onClick={() => onSelect(value)}
    >
      {labels[value]}
    </button>
  ));
}
