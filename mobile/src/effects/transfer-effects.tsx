import { useBackgroundExecution } from './use-background-execution.ts';
import { useIncomingShares } from './use-incoming-shares.ts';
import { usePromptRoute } from './use-prompt-route.ts';
import { useTransferFeedback } from './use-transfer-feedback.ts';

/** What transfers cause on any screen. Mount it once, in a screen of the root stack. */
export function TransferEffects(): null {
  useBackgroundExecution();
  useIncomingShares();
  usePromptRoute();
  useTransferFeedback();
  return null;
}
