import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@platemark/core/auth/signInSchemas';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSession } from '@/hooks/useSession';
import { authStrings } from '@/i18n/auth';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { ScreenTitle } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { spacing, useIsLargeText } from '@/ui/theme';
import { Wordmark } from '@/ui/Wordmark';

import { NameplateIllustration } from './NameplateIllustration';

const strings = authStrings.email;
const resolver = zodResolver(z.object({ email: emailSchema }));

interface EmailStepProps {
  initialEmail: string;
  onSubmit(email: string): Promise<void>;
}

export function EmailStep({ initialEmail, onSubmit }: EmailStepProps): ReactNode {
  const { isExpired } = useSession();
  const isLargeText = useIsLargeText();
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { email: initialEmail } });
  const submission = useAsyncAction(() => handleSubmit(({ email }) => onSubmit(email))());

  return (
    <ScrollScreen
      footer={
        <ActionBar
          primary={{
            label: strings.submit,
            isLoading: submission.isPending,
            onPress: submission.run,
          }}
        >
          <InlineAlert tone="danger" message={submission.errorMessage} />
        </ActionBar>
      }
    >
      <View style={styles.banner}>
        <Wordmark />
        {isExpired ? (
          <InlineAlert title={strings.expiredTitle} message={strings.expiredMessage} />
        ) : (
          !isLargeText && <NameplateIllustration />
        )}
      </View>
      <View style={styles.introduction}>
        <ScreenTitle title={strings.title} />
        <Text color="textSecondary">{strings.introduction}</Text>
      </View>
      <ControlledTextField
        control={control}
        name="email"
        label={strings.label}
        placeholder={strings.placeholder}
        hint={strings.hint}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submission.run}
      />
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.lg, paddingTop: spacing.md },
  introduction: { gap: spacing.sm, paddingVertical: spacing.sm },
});
