import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import type { Translator } from '../../text/translator';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Screen, type ScreenProps } from '../../ui/screen';
import { Caption } from '../../ui/text';
import { useColors } from '../../ui/theme';

export interface StepProps {
  subtitle: string;
  onBack: () => void;
}

/** A step inside one route. The system's back button and gesture also call `onBack`, instead of leaving the route. */
export function StepScreen(props: ScreenProps & StepProps): ReactNode {
  usePreventRemove(true, props.onBack);
  return <Screen {...props} />;
}

/** The spinner is animated natively, so it keeps turning while a long step blocks the JavaScript thread. */
export function LabelledProgress({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const colors = useColors();
  return (
    <Column>
      <Row>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Caption>{label}</Caption>
      </Row>
      <ProgressBar label={label} fraction={fraction} />
    </Column>
  );
}

const STEP_COUNT = 4;

export function describeStep(t: Translator, step: number): string {
  return t('importing.step', { step: String(step), stepCount: String(STEP_COUNT) });
}
