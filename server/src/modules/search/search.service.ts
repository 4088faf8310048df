import {
  literal,
  Op,
  type Attributes,
  type Model,
  type ModelStatic,
  type OrderItem,
  type WhereOptions,
} from 'sequelize';
import { escapeValue } from '../../database/connection.js';
import { Claim } from '../../database/models/claim.js';
import { Document } from '../../database/models/document.js';
import { CalendarEvent } from '../../database/models/calendar-event.js';
import { ProcessInstance } from '../../database/models/process-instance.js';
import { Task } from '../../database/models/task.js';
import { Ticket } from '../../database/models/ticket.js';
import { User } from '../../database/models/user.js';
import { Vehicle } from '../../database/models/vehicle.js';
import { buildSearchCondition } from '../../database/text-search.js';
import type { CallerMembership } from '../../http/authentication.js';
import { buildClaimVisibilityScope } from '../claims/claims.policy.js';
import { buildDocumentScope } from '../documents/documents.policy.js';
import { buildEventScope } from '../events/events.policy.js';
import { buildVisibleProcessScope } from '../processes/processes.policy.js';
import { RESULT_SCHEMAS, type SearchQuery, type SearchResults } from './search.schemas.js';

const NEWEST_FIRST: OrderItem = ['createdAt', 'DESC'];

function buildPeopleScope(domainId: string): WhereOptions {
  return {
    id: {
      [Op.in]: literal(
        `(SELECT user_id FROM memberships WHERE domain_id = ${escapeValue(domainId)} AND active)`,
      ),
    },
  };
}

/** Searches each record type within its own module's visibility scope. */
export async function searchDomain(
  membership: CallerMembership,
  { q, type, limit }: SearchQuery,
): Promise<SearchResults> {
  const { domainId } = membership;

  async function findMatches<Instance extends Model>(
    group: keyof SearchResults,
    model: ModelStatic<Instance>,
    scope: WhereOptions<Attributes<Instance>>,
    order: OrderItem,
  ): Promise<Instance[]> {
    if (type && type !== group) {
      return [];
    }
    return model.findAll({
      attributes: Object.keys(RESULT_SCHEMAS[group].shape),
      where: { [Op.and]: [scope, buildSearchCondition(q)] },
      order: [order],
      limit,
      raw: true,
    });
  }

  const [tasks, events, tickets, documents, processes, vehicles, claims, people] =
    await Promise.all([
      findMatches('tasks', Task, { domainId }, NEWEST_FIRST),
      findMatches('events', CalendarEvent, buildEventScope(membership), ['startAt', 'DESC']),
      findMatches('tickets', Ticket, { domainId }, NEWEST_FIRST),
      findMatches('documents', Document, buildDocumentScope(membership), ['updatedAt', 'DESC']),
      findMatches('processes', ProcessInstance, buildVisibleProcessScope(membership), NEWEST_FIRST),
      findMatches('vehicles', Vehicle, { domainId }, 'plate'),
      findMatches('claims', Claim, buildClaimVisibilityScope(membership), NEWEST_FIRST),
      findMatches('people', User, buildPeopleScope(domainId), 'displayName'),
    ]);
  return { tasks, events, tickets, documents, processes, vehicles, claims, people };
}
