import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { UNSENT_TICKET_NUMBER, type Ticket } from '../../../api/tickets/ticket-queries';
import { buildTicketUpdate } from '../../../api/tickets/ticket-writes';
import { Badge } from '../../../components/Badge';
import { Chip } from '../../../components/Chip';
import { MemberAvatar } from '../../../components/MemberAvatar';
import { Text } from '../../../components/Text';
import { useWrites } from '../../../hooks/useWrites';
import { sizes, spacing } from '../../../theme';
import { joinCaption } from '../../../utils/text';
import { STATUS_APPEARANCES } from '../ticket-appearance';
import { useShortName } from '../useShortName';
import { AssigneeSheet } from './AssigneeSheet';
import { StatusSheet } from './StatusSheet';
import { TicketHeading } from './TicketHeading';

/** The subject, status and assignee. It hides while the keyboard is open, to leave room for typing. */
export function TicketSummary({ ticket }: { ticket: Ticket }): ReactElement {
  const { t } = useTranslation();
  const getShortName = useShortName();
  const { queueAction } = useWrites();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const [openSheet, setOpenSheet] = useState<'status' | 'assignee'>();
  const closeSheet = (): void => setOpenSheet(undefined);

  const { status, assigneeId, number } = ticket;
  const isClosed = status === 'closed';
  const statusProps = {
    label: t(`tickets.statuses.${status}`),
    tone: STATUS_APPEARANCES[status].tone,
  };
  const assigneeName = assigneeId ? getShortName(assigneeId) : t('common.unassigned');

  return (
    <View style={[styles.summary, isKeyboardVisible && styles.hidden]}>
      <TicketHeading ticket={ticket} />
      <View style={styles.properties}>
        {isClosed ? (
          <Badge {...statusProps} />
        ) : (
          <>
            <Chip
              {...statusProps}
              accessibilityLabel={`${t('tickets.fields.status')}, ${statusProps.label}`}
              placement="surface"
              trailingIcon="chevron-down"
              onPress={() => setOpenSheet('status')}
            />
            <Chip
              label={assigneeName}
              accessibilityLabel={`${t('tickets.fields.assignee')}, ${assigneeName}`}
              placement="surface"
              leading={assigneeId !== null && <MemberAvatar userId={assigneeId} size={22} />}
              trailingIcon="chevron-down"
              onPress={() => setOpenSheet('assignee')}
            />
          </>
        )}
        <Text variant="caption" color="textMuted">
          {joinCaption(
            number !== UNSENT_TICKET_NUMBER && t('tickets.number', { number }),
            t(`tickets.channels.${ticket.channel}`),
            isClosed && assigneeName,
          )}
        </Text>
      </View>
      {openSheet === 'status' && <StatusSheet ticket={ticket} onClose={closeSheet} />}
      {openSheet === 'assignee' && (
        <AssigneeSheet
          value={assigneeId}
          onChange={(value) => queueAction(buildTicketUpdate(ticket, { assigneeId: value }))}
          onClose={closeSheet}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  hidden: { display: 'none' },
  properties: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
