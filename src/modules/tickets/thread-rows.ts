import { isSameDay } from 'date-fns/isSameDay';
import type { TicketComment } from '../../api/tickets/ticket-queries';
import type { MessageKind } from '../../api/tickets/ticket-writes';
import type { Synced } from '../../offline/pending-overlay';

export interface ThreadRow {
  comment: Synced<TicketComment>;
  kind: MessageKind | 'activity';
  isFirstOfDay: boolean;
  /** Whether it is the user's own reply and no message from the customer follows it. */
  isSendable: boolean;
}

function getRowKind({ activity, internal, isFromCustomer }: TicketComment): ThreadRow['kind'] {
  if (activity) {
    return 'activity';
  }
  if (internal) {
    return 'note';
  }
  return isFromCustomer ? 'customerMessage' : 'reply';
}

/** `comments` are ordered from the oldest. */
export function buildThreadRows(comments: Synced<TicketComment>[], userId: string): ThreadRow[] {
  const lastCustomerIndex = comments.map(getRowKind).lastIndexOf('customerMessage');
  return comments.map((comment, index) => {
    const kind = getRowKind(comment);
    const previousComment = comments[index - 1];
    return {
      comment,
      kind,
      isFirstOfDay: !previousComment || !isSameDay(previousComment.createdAt, comment.createdAt),
      isSendable: kind === 'reply' && comment.authorId === userId && index > lastCustomerIndex,
    };
  });
}
