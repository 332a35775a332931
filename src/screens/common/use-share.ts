import type { ShareResult, Sharing } from '../../ports/files';
import { ExpectedError } from './failures';
import { usePorts } from './services';
import { type ActionState, useAction } from './use-action';
import { useKeepAwake } from './use-keep-awake';

type ShareAction = (sharing: Sharing) => Promise<ShareResult>;

/** An action that hands something to another app. Android rejects overlapping print and share calls. */
export function useShare(): ActionState<ShareAction> {
  const { sharing } = usePorts();
  const action = useAction({
    kind: 'share',
    execute: async (offer: ShareAction) => requireOffered(await offer(sharing)),
  });
  useKeepAwake(action.isRunning);
  return action;
}

export function requireOffered(result: ShareResult): void {
  if (result === 'printFailed') throw new ExpectedError(result, (t) => t('exporting.printFailed'));
  if (result !== 'offered') throw new ExpectedError(result, (t) => t(`feedback.shareFailures.${result}`));
}
