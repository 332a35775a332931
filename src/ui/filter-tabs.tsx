import type { ReactNode } from 'react';
import { ChipGroup } from './chips';
import { Toolbar } from './screen';

interface FilterTabsProps<Value extends string> {
  /** The group's name for screen readers. */
  label: string;
  options: readonly Value[];
  getLabel: (option: Value) => string;
  value: NoInfer<Value>;
  onChange: (value: NoInfer<Value>) => void;
  scrolls?: boolean;
}

/** Chips that stay above a `List` and choose what it shows. */
export function FilterTabs<Value extends string>(props: FilterTabsProps<Value>): ReactNode {
  return (
    <Toolbar>
      <ChipGroup {...props} />
    </Toolbar>
  );
}
