import { zodResolver } from '@hookform/resolvers/zod';
import type { Role } from '@platemark/core/api/records';
import {
  memberSchema,
  toMemberFormValues,
  type MemberValues,
} from '@platemark/core/members/memberSchema';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from '@platemark/core/members/roles';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useSyncStatus';
import { membersStrings } from '@/i18n/members';
import { ActionBar } from '@/ui/ActionBar';
import { ControlledTextField } from '@/ui/ControlledTextField';
import { FormField } from '@/ui/FormField';
import { ModalHeader } from '@/ui/Header';
import { InlineAlert } from '@/ui/InlineAlert';
import { goBack } from '@/ui/navigation';
import type { Option } from '@/ui/option';
import { OptionGroup } from '@/ui/OptionGroup';
import { ScrollScreen } from '@/ui/ScrollScreen';
import { Text } from '@/ui/Text';
import { useDiscardGuard } from '@/ui/useDiscardGuard';

import { InventoryAccessField } from './InventoryAccessField';
import { ROLE_ICONS } from './roleIcons';

const strings = membersStrings.form;
const resolver = zodResolver(memberSchema);

interface MemberFormProps {
  title: string;
  submitLabel: string;
  /** An address that is not empty cannot be edited. */
  initialValues: MemberValues;
  roles: readonly Role[];
  /** The form closes when this resolves, and shows the error when it rejects. */
  onSubmit(values: MemberValues): Promise<void>;
}

function getRoleOption(role: Role): Option<Role> {
  return {
    value: role,
    label: ROLE_LABELS[role],
    description: ROLE_DESCRIPTIONS[role],
    icon: ROLE_ICONS[role],
  };
}

export function MemberForm({
  title,
  submitLabel,
  initialValues,
  roles,
  onSubmit,
}: MemberFormProps): ReactNode {
  const isOnline = useIsOnline();
  const { control, formState, handleSubmit } = useForm({
    resolver,
    defaultValues: toMemberFormValues(initialValues),
  });
  const { field: role } = useController({ control, name: 'role', rules: { deps: 'inventoryIds' } });
  const { discardSheet, allowExit } = useDiscardGuard(formState.isDirty);
  const submission = useAsyncAction(async (values: MemberValues) => {
    await onSubmit(values);
    allowExit();
    goBack();
  });
  const submitForm = handleSubmit((values) => submission.run(values));

  return (
    <ScrollScreen
      header={<ModalHeader title={title} />}
      footer={
        <ActionBar
          primary={{ label: submitLabel, isLoading: submission.isPending, onPress: submitForm }}
          disabledReason={isOnline ? undefined : membersStrings.offline}
        >
          <InlineAlert
            tone="danger"
            message={formState.errors.inventoryIds?.message ?? submission.errorMessage}
          />
        </ActionBar>
      }
    >
      {initialValues.email ? (
        <Text variant="heading">{initialValues.email}</Text>
      ) : (
        <ControlledTextField
          control={control}
          name="email"
          label={strings.email}
          placeholder={strings.emailPlaceholder}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus
          returnKeyType="done"
        />
      )}
      <FormField label={strings.role}>
        <OptionGroup
          label={strings.role}
          options={roles.map(getRoleOption)}
          value={role.value}
          onChange={role.onChange}
        />
      </FormField>
      {role.value !== 'owner' && <InventoryAccessField control={control} />}
      {discardSheet}
    </ScrollScreen>
  );
}
