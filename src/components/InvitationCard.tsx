import type { Invitation } from '@platemark/core/api/auth';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { authStrings } from '@/i18n/auth';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { IconTile } from '@/ui/IconTile';
import { layoutStyles } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme';

const strings = authStrings.invitation;

interface InvitationCardProps {
  invitation: Invitation;
  isAccepting: boolean;
  onAccept(): void;
  /** Further actions under the accept button. */
  children?: ReactNode;
}

export function InvitationCard({
  invitation,
  isAccepting,
  onAccept,
  children,
}: InvitationCardProps): ReactNode {
  const { workspaceName, inviterEmail, role } = invitation;
  return (
    <Card>
      <View style={styles.heading}>
        <IconTile icon={Users} />
        <Text variant="heading" style={layoutStyles.fill}>
          {workspaceName}
        </Text>
      </View>
      <Text color="textSecondary">{strings.description(inviterEmail, role)}</Text>
      <Button
        label={strings.accept}
        aria-label={strings.acceptNamed(workspaceName)}
        isLoading={isAccepting}
        onPress={onAccept}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
