import { type ReactNode, useRef, useState } from 'react';
import type { ShareResult, Sharing } from '../../ports/files';
import { FEEDBACK_TEXT } from '../../text/common';
import { Banner } from '../../ui/banner';
import { usePorts } from './services';

type ShareAction = (sharing: Sharing) => Promise<ShareResult>;

export interface ShareState {
  /** Ignored while a previous call is in progress: Android rejects overlapping print and share calls. */
  share: (action: ShareAction) => void;
  isSharing: boolean;
  /** A banner for the last failure, or null. */
  failureBanner: ReactNode;
}

export function useShare(): ShareState {
  const { sharing } = usePorts();
  const isBusyRef = useRef(false);
  const [status, setStatus] = useState<ShareResult | 'idle' | 'busy'>('idle');

  async function runAction(action: ShareAction): Promise<void> {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    setStatus('busy');
    try {
      setStatus(await action(sharing));
    } catch (error) {
      console.error(error);
      setStatus('sharingFailed');
    }
    isBusyRef.current = false;
  }

  const hasFailed = status === 'storageFailed' || status === 'sharingFailed';
  return {
    share: (action) => void runAction(action),
    isSharing: status === 'busy',
    failureBanner: hasFailed ? <Banner tone="danger" message={FEEDBACK_TEXT.shareFailures[status]} /> : null,
  };
}
