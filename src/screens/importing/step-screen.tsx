import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, type ScreenProps } from '../../ui/screen';
import { Caption } from '../../ui/text';

export interface StepProps {
  subtitle: string;
  onBack: () => void;
}

/** A step inside one route. The system's back button and gesture also call `onBack`, instead of leaving the route. */
export function StepScreen(props: ScreenProps & StepProps): ReactNode {
  usePreventRemove(true, props.onBack);
  return <Screen {...props} />;
}

export function LabelledProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  return (
    <Column>
      <Caption>{label}</Caption>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}
