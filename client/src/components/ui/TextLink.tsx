import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/spacing';

import { Pressable } from './Pressable';
import { Text } from './Text';

interface TextLinkProps {
  label: string;
  onPress: () => void;
  accessibilityLabel?: string;
  /** Secondary text before the label: "New to Festoon?". */
  prefix?: string;
  isMuted?: boolean;
  disabled?: boolean;
}

export function TextLink({
  label,
  accessibilityLabel,
  prefix,
  isMuted = false,
  ...props
}: TextLinkProps): ReactElement {
  return (
    <Pressable label={accessibilityLabel ?? label} style={styles.link} {...props}>
      <Text variant="small" color="textSecondary" align="center">
        {prefix ? `${prefix} ` : null}
        <Text variant={isMuted ? 'small' : 'smallStrong'} color={isMuted ? 'textSecondary' : 'text'}>
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
});
