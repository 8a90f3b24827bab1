import { LIMITS } from '@orada/domain';
import type { PropsWithChildren, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../ui';
import { ServerActionSheet, type ServerActionSheetProps } from './ServerActionSheet';

interface ReasonSheetProps extends Omit<ServerActionSheetProps, 'onConfirm'> {
  fieldLabel: string;
  fieldHint?: string;
  /** Shown above the field. */
  notice?: ReactNode;
  onConfirm: (reason: string) => void;
}

/** Confirms an action that needs a written reason or note. `children` follow the field. */
export function ReasonSheet({
  fieldLabel,
  fieldHint,
  notice,
  onConfirm,
  children,
  ...sheetProps
}: PropsWithChildren<ReasonSheetProps>) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });
  const submitReason = handleSubmit(({ reason }) => onConfirm(reason.trim()));
  return (
    <ServerActionSheet
      hasUnsavedInput={formState.isDirty}
      onConfirm={() => void submitReason()}
      {...sheetProps}
    >
      {notice}
      <FormTextField
        control={control}
        name="reason"
        label={fieldLabel}
        hint={fieldHint}
        rules={{ validate: (reason) => reason.trim() !== '' || t('common.reasonRequired') }}
        maxLength={LIMITS.noteLength}
        multiline
      />
      {children}
    </ServerActionSheet>
  );
}
