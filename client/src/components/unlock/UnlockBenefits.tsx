import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import Check from 'lucide-react-native/icons/check';
import Images from 'lucide-react-native/icons/images';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '@/components/ui/FadeIn';
import { IconTile } from '@/components/ui/IconTile';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/spacing';

const BENEFITS = [
  { icon: Users, title: 'Unlimited guests', description: 'Invite the whole street' },
  { icon: CalendarHeart, title: 'Unlimited events', description: 'Every birthday, holiday and game night' },
  { icon: Images, title: 'Photos in thank-you cards', description: 'Up to six from the day' },
];

export function UnlockBenefits({ isUnlocked }: { isUnlocked: boolean }): ReactElement {
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ icon, title, description }, index) => (
        <FadeIn key={title} index={index} style={styles.benefit}>
          <IconTile icon={isUnlocked ? Check : icon} tone={isUnlocked ? 'yes' : undefined} size={sizes.touchTarget} />
          <View style={styles.texts}>
            <Text variant="bodyStrong">{title}</Text>
            <Text variant="small" color="textOnWash">
              {description}
            </Text>
          </View>
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { alignSelf: 'center', maxWidth: '100%', gap: spacing.md },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  texts: { flexShrink: 1 },
});
