import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { resendComment } from '../../../api/comments';
import { LIMITS } from '../../../api/limits';
import { useAccount } from '../../../api/scope';
import { Button } from '../../../components/Button';
import { createRequiredTextSchema } from '../../../components/forms/text-schemas';
import { TextPromptSheet } from '../../../components/sheets/TextPromptSheet';
import { copyText } from '../../../hooks/clipboard';
import type { OutboxItem } from '../../../offline/outbox-item';
import { getOperationLabel } from '../describe-item';
import { ItemResolution } from './ItemResolution';

/** A rejected comment has no form to reopen, so its text is edited or copied in a sheet. */
export function CommentResolution({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <ItemResolution
        item={item}
        recoveryAction={{ label: t('common.edit'), onPress: () => setIsEditing(true) }}
      />
      {isEditing && (
        <TextPromptSheet
          title={getOperationLabel(item)}
          field={{ label: t('comments.text'), multiline: true }}
          initialText={item.title}
          schema={createRequiredTextSchema(LIMITS.longTextLength, t('comments.textRequired'))}
          submitLabel={t('comments.sendAgain')}
          onSubmit={(body) => resendComment(account, item, body)}
          onClose={() => setIsEditing(false)}
        >
          <Button
            variant="text"
            label={t('comments.copy')}
            onPress={() => copyText(item.title, t('comments.copied'))}
          />
        </TextPromptSheet>
      )}
    </>
  );
}
