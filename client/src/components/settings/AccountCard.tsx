import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';
import { requestSignIn } from '@/hooks/account/requestSignIn';
import { useAccount } from '@/hooks/account/useAccount';
import { resendVerification, useAccountAction } from '@/hooks/account/useAccountActions';
import { useIsSessionExpired, useSessionStore } from '@/store/session';

export function AccountCard(): ReactElement {
  const email = useSessionStore((state) => state.account?.email);
  const isSessionExpired = useIsSessionExpired();
  const account = useAccount();
  const verification = useAccountAction(resendVerification);

  if (email === undefined) {
    return (
      <Card style={styles.card}>
        <View style={styles.invitation}>
          <Logo />
          <Text variant="heading" align="center">
            Take your parties with you
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            Sign in to send invitations and to keep your events and lists on every device.
          </Text>
        </View>
        <Button label="Sign in" onPress={() => requestSignIn('sync')} />
      </Card>
    );
  }

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar name={email} size={sizes.row} />
        <View style={styles.texts}>
          <Text variant="heading" numberOfLines={2}>
            {email}
          </Text>
          <Text variant="small" color={isSessionExpired ? 'maybe' : 'textSecondary'}>
            {isSessionExpired ? 'Sign in again to sync. Your changes are kept.' : 'Signed in'}
          </Text>
        </View>
      </View>
      {isSessionExpired && <Button label="Sign in again" onPress={() => requestSignIn('sync')} />}
      {!isSessionExpired && account?.emailVerified === false && (
        <Notice
          icon={MailCheck}
          message="Confirm your email with the link we sent."
          action={{ label: 'Resend', onPress: verification.run }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  invitation: { alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flex: 1 },
});
