import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDomainScope } from '../../../api/scope';
import type { Ticket } from '../../../api/tickets/ticket-queries';
import { buildMessageCreate, MESSAGE_KINDS } from '../../../api/tickets/ticket-writes';
import { ChipGroup } from '../../../components/ChipGroup';
import { Composer } from '../../../components/comments/Composer';
import { useDraft } from '../../../hooks/useDraft';
import { useWrites } from '../../../hooks/useWrites';
import { spacing } from '../../../theme';

interface TicketComposerProps {
  ticket: Ticket;
  onQueued: () => void;
}

/** Each kind of message has its own draft, so the text of a note can never be sent as a reply. */
export function TicketComposer({ ticket, onQueued }: TicketComposerProps): ReactElement {
  const { t } = useTranslation();
  const scope = useDomainScope();
  const { queueAction } = useWrites();
  const [storedKind, setStoredKind] = useDraft(`${ticket.id}/kind`);
  const kind = MESSAGE_KINDS.find((value) => value === storedKind) ?? 'reply';

  async function handleSend(body: string): Promise<boolean> {
    const isQueued = await queueAction(buildMessageCreate(scope, ticket, { kind, body }));
    if (isQueued) {
      onQueued();
    }
    return isQueued;
  }

  return (
    <>
      <View style={styles.kinds}>
        <ChipGroup
          isScrollable
          placement="surface"
          options={MESSAGE_KINDS.map((value) => ({
            value,
            label: t(`tickets.messageKinds.${value}`),
          }))}
          value={kind}
          onChange={setStoredKind}
        />
      </View>
      <Composer
        draftKey={`${ticket.id}/${kind}`}
        label={t(`tickets.composerLabels.${kind}`)}
        isInternal={kind === 'note'}
        onSend={handleSend}
      />
    </>
  );
}

const styles = StyleSheet.create({
  kinds: { marginHorizontal: -spacing.lg, marginVertical: -spacing.xs },
});
