import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '../../../api/limits';
import { buildNameUpdate } from '../../../api/profile';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { ValueRow } from '../../../components/lists/ValueRow';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { useCurrentUser } from '../../../contexts/session';
import { useWrites } from '../../../hooks/useWrites';

export function NameRow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { submitForm } = useWrites();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ValueRow
        icon="person-outline"
        label={t('settings.name.label')}
        value={user.displayName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <TextPromptSheet
          title={t('settings.name.title')}
          submitLabel={t('common.save')}
          field={{
            label: t('settings.name.label'),
            hint: t('settings.name.hint'),
            autoCapitalize: 'words',
            autoComplete: 'name',
          }}
          initialText={user.displayName}
          schema={createRequiredTextSchema(LIMITS.titleLength, t('settings.name.required'))}
          onSubmit={(name) => submitForm(buildNameUpdate(user, name), t('settings.name.updated'))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
