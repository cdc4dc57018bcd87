import Constants from 'expo-constants';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/spacing';
import { useAccount } from '@/hooks/account/useAccount';
import {
  confirmAndDeleteAccount,
  confirmAndSignOut,
  openPrivacyPage,
  useAccountAction,
} from '@/hooks/account/useAccountActions';
import { useLists } from '@/hooks/guests/useLists';
import { useIsSignedIn, useSessionStore } from '@/store/session';

import { AccountCard } from './AccountCard';
import { PlanSection } from './PlanSection';
import { SettingsRow, SettingsSection } from './SettingsSection';

export function SettingsScreen(): ReactElement {
  const hasAccount = useSessionStore((state) => state.account !== null);
  const isSignedIn = useIsSignedIn();
  const hasPassword = useAccount()?.hasPassword ?? true;
  const listCount = useLists().length;
  const privacyPage = useAccountAction(openPrivacyPage);
  const signOut = useAccountAction(confirmAndSignOut);
  const deletion = useAccountAction(confirmAndDeleteAccount);

  return (
    <Screen hasTabBar header={<Header title="Settings" titleVariant="large" />} contentStyle={styles.content}>
      <AccountCard />
      <PlanSection />
      <SettingsSection label="Account">
        <SettingsRow
          icon={Bookmark}
          title="Saved lists"
          value={listCount > 0 ? String(listCount) : undefined}
          hasChevron
          onPress={() => router.push('/lists')}
        />
        {isSignedIn && (
          <SettingsRow
            icon={KeyRound}
            title={hasPassword ? 'Change password' : 'Set a password'}
            hasChevron
            onPress={() => router.push('/settings/password')}
          />
        )}
      </SettingsSection>
      <SettingsSection label="About">
        <SettingsRow icon={ShieldCheck} title="Privacy" role="link" hasChevron onPress={privacyPage.run} />
        <SettingsRow icon={Info} title="Version" value={Constants.expoConfig?.version} />
      </SettingsSection>
      {hasAccount && (
        <SettingsSection>
          <SettingsRow icon={LogOut} title="Sign out" isBusy={signOut.isRunning} onPress={signOut.run} />
          <SettingsRow
            icon={Trash}
            title="Delete account"
            isDestructive
            isBusy={deletion.isRunning}
            onPress={deletion.run}
          />
        </SettingsSection>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
