import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Claim } from '../../../api/claims/claim-queries';
import {
  buildClaimCreate,
  buildClaimSubmit,
  buildClaimUpdate,
  type ClaimFields,
} from '../../../api/claims/claim-writes';
import { useDomainScope } from '../../../api/scope';
import { hasStalledCreate } from '../../../api/writes';
import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/forms/FormScreen';
import { useForm } from '../../../components/forms/useForm';
import { useWrites } from '../../../hooks/useWrites';
import { getChangedFields, hasChanges } from '../../../utils/changed-fields';
import { createClaimFormSchema, type ClaimFormValues } from '../claim-form';
import { ClaimFormFields } from './ClaimFormFields';

interface ClaimFormProps {
  initialValues: ClaimFormValues;
  /** The claim being edited, unless it is new. */
  claim?: Claim;
  /** Where to go after saving. By default, back. */
  onSaved?: (claimId: string) => void;
}

export function ClaimForm({ initialValues, claim, onSaved }: ClaimFormProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { submitForm } = useWrites();
  const [id] = useState(() => claim?.id ?? randomUUID());
  const [saveRequest, setSaveRequest] = useState<{ isDraft: boolean }>();
  const isDraft = saveRequest?.isDraft ?? false;

  async function handleSubmit(fields: ClaimFields, firstValues: ClaimFormValues): Promise<void> {
    const message = isDraft ? t('claims.toasts.saved') : t('claims.toasts.submitted');
    if (!claim || hasStalledCreate(scope, id)) {
      return submitForm(buildClaimCreate(scope, { ...fields, id, isSubmitted: !isDraft }), message);
    }
    const changes = getChangedFields(
      createClaimFormSchema(firstValues, { isDraft: true }).parse(firstValues),
      fields,
    );
    if (!isDraft) {
      await submitForm(buildClaimSubmit(claim, changes), message);
    } else if (hasChanges(changes)) {
      await submitForm(buildClaimUpdate(claim, changes), message);
    }
  }

  const form = useForm({
    initialValues,
    schema: (values) => createClaimFormSchema(values, { isDraft }),
    onSubmit: handleSubmit,
  });

  // The form is submitted after the render that gives it the schema of the pressed button.
  const startSubmit = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (saveRequest) {
      startSubmit();
    }
  }, [saveRequest]);

  return (
    <FormScreen
      form={{ ...form, submit: () => setSaveRequest({ isDraft: false }) }}
      title={claim ? t('claims.editClaim') : t('claims.newClaim')}
      headerRight={
        <Button
          variant="text"
          label={t('claims.form.saveDraft')}
          isDisabled={form.isSubmitting}
          onPress={() => setSaveRequest({ isDraft: true })}
        />
      }
      submitLabel={t('claims.form.submit')}
      onSubmitted={onSaved && (() => onSaved(id))}
    >
      <ClaimFormFields form={form} />
    </FormScreen>
  );
}
