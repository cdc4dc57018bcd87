import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Check from 'lucide-react-native/icons/check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';

import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { limits } from '@/constants/limits';
import { useAccount } from '@/hooks/account/useAccount';
import { requestUnlock } from '@/hooks/unlock/requestUnlock';
import { describePurchaseProblem, usePurchase } from '@/hooks/unlock/usePurchase';
import { useIsSignedIn } from '@/store/session';
import { showToast } from '@/store/toast';

import { SettingsRow, SettingsSection } from './SettingsSection';

export function PlanSection(): ReactElement {
  const isUnlocked = useAccount()?.unlocked ?? false;
  const isSignedIn = useIsSignedIn();
  const { activeAction, runAction } = usePurchase();

  async function restorePurchase(): Promise<void> {
    const outcome = await runAction('restore');
    if (outcome === null) return;
    const problem = describePurchaseProblem(outcome);
    if (problem) showToast(`${problem.title}. ${problem.message}`, { tone: problem.tone === 'no' ? 'error' : 'info' });
    else showToast('Unlock All is active');
  }

  return (
    <SettingsSection label="Plan">
      {isUnlocked ? (
        <SettingsRow
          icon={BadgeCheck}
          title="Unlock All"
          subtitle="No limits, for good"
          isTrailingWide
          trailing={<Badge label="Active" tone="yes" icon={Check} />}
        />
      ) : (
        <SettingsRow
          icon={Sparkles}
          title="Free plan"
          subtitle={`One event, ${limits.freeGuestCount} guests`}
          isTrailingWide
          trailing={
            <Button
              label="Unlock All"
              size="small"
              variant={isSignedIn ? 'primary' : 'filled'}
              onPress={() => requestUnlock({ kind: 'general' })}
            />
          }
        />
      )}
      <SettingsRow icon={RotateCcw} title="Restore purchase" isBusy={activeAction !== null} onPress={restorePurchase} />
    </SettingsSection>
  );
}
