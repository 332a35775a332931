import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Button } from './button';
import { useRouteState } from './use-route-state';

interface DisclosureProps {
  label: string;
  isInitiallyOpen?: boolean;
  children: ReactNode;
}

/** Hides rarely used fields behind a button. It never collapses again, so no typed value or error is hidden. */
export function Disclosure({ label, isInitiallyOpen = false, children }: DisclosureProps): ReactNode {
  const [isOpen, setIsOpen] = useRouteState(isInitiallyOpen);
  return isOpen ? children : <Button variant="secondary" icon={Plus} label={label} onPress={() => setIsOpen(true)} />;
}
