export interface ChoiceOption<Value> {
  value: Value;
  label: string;
}

export interface ChoiceProps<Value> {
  accessibilityLabel: string;
  options: ChoiceOption<Value>[];
  /** Undefined selects no option. */
  value: Value | undefined;
  onChange(value: NoInfer<Value>): void;
}

export function buildOptions<Value>(
  values: readonly Value[],
  getLabel: (value: Value) => string,
): ChoiceOption<Value>[] {
  return values.map(value => ({value, label: getLabel(value)}));
}
