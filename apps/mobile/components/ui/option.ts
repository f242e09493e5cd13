import { formatNumber } from '@city-market/core/numbers';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  options: readonly Option<Value>[];
}

export function withCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} (${formatNumber(count)})`;
}
