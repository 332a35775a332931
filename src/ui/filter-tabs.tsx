import type { ReactNode } from 'react';
import { ChipGroup } from './chips';
import { Toolbar } from './screen';

interface FilterTabsProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  /** The options, in order, with their labels. */
  labels: Record<Value, string>;
  value: Value;
  onChange: (value: Value) => void;
  scrolls?: boolean;
}

/** Chips that stay above a `List` and choose what it shows. */
export function FilterTabs<Value extends string>({ labels, ...props }: FilterTabsProps<Value>): ReactNode {
  return (
    <Toolbar>
      <ChipGroup options={Object.keys(labels) as Value[]} getLabel={(option) => labels[option]} {...props} />
    </Toolbar>
  );
}
