import type { KeyObject } from 'node:crypto';
import type { Request } from 'express';
import { selectRows } from '../database/connection.js';
import type { Role } from '../database/models/membership.js';
import { verifyAccessToken, type CallerSession } from './access-token.js';
import { ApiError } from './errors.js';
import { idSchema } from './schemas.js';

/** The caller's active membership in the domain of the request. */
export interface CallerMembership {
  domainId: string;
  userId: string;
  role: Role;
  /** The teams that the caller manages or belongs to. */
  teamIds: string[];
}

export interface Caller {
  session: CallerSession;
  membership: CallerMembership | null;
}

const CALLER_QUERY = `
  SELECT memberships.role,
         ARRAY(SELECT id::text FROM teams
               WHERE domain_id = $domainId AND sessions.user_id = ANY(manager_ids || member_ids)) AS "teamIds"
  FROM sessions
  LEFT JOIN memberships
    ON memberships.user_id = sessions.user_id AND memberships.domain_id = $domainId AND memberships.active
  WHERE sessions.id = $sessionId`;

function readSession(request: Request, jwtKey: KeyObject): CallerSession {
  const accessToken = /^Bearer (.+)$/i.exec(request.get('Authorization') ?? '')?.[1] ?? '';
  return verifyAccessToken(accessToken, jwtKey);
}

// The session row is read on every request, so that ending a session revokes its access token too.
export async function findCaller(session: CallerSession, domainId: string | null): Promise<Caller> {
  const [row] = await selectRows<{ role: Role | null; teamIds: string[] }>(CALLER_QUERY, {
    sessionId: session.sessionId,
    domainId,
  });
  if (!row) {
    throw new ApiError(401, 'unauthenticated', `Session ${session.sessionId} has ended`);
  }
  if (domainId === null || row.role === null) {
    return { session, membership: null };
  }
  return {
    session,
    membership: { domainId, userId: session.userId, role: row.role, teamIds: row.teamIds },
  };
}

export async function requireMembership(
  session: CallerSession,
  domainId: unknown,
): Promise<CallerMembership> {
  const { membership } = await findCaller(session, idSchema.safeParse(domainId).data ?? null);
  if (!membership) {
    throw new ApiError(
      403,
      'membership_required',
      `User ${session.userId} has no active membership in domain ${String(domainId)}`,
      { domainId },
    );
  }
  return membership;
}

export async function authenticateUser(
  request: Request,
  jwtKey: KeyObject,
): Promise<CallerSession> {
  const { session } = await findCaller(readSession(request, jwtKey), null);
  return session;
}

export function authenticateMember(request: Request, jwtKey: KeyObject): Promise<CallerMembership> {
  return requireMembership(readSession(request, jwtKey), request.params.domainId);
}
