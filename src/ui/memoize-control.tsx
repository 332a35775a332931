import { type FunctionComponent, memo, type ReactNode } from 'react';
import useLatestCallback from 'use-latest-callback';

/** `memo` that also ignores a change of `onPress`, which is new on most renders of a form. A press calls the latest. */
export function memoizeControl<Props extends { onPress: () => void }>(
  Control: FunctionComponent<Props>,
): FunctionComponent<Props> {
  const MemoizedControl = memo(Control);
  return function LatestPressControl(props: Props): ReactNode {
    const onPress = useLatestCallback(props.onPress);
    return <MemoizedControl {...props} onPress={onPress} />;
  };
}
