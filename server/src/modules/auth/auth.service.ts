import type { KeyObject } from 'node:crypto';
import { addDays } from 'date-fns/addDays';
import { Op, Transaction, type WhereOptions } from 'sequelize';
import { runInTransaction } from '../../database/connection.js';
import { Session } from '../../database/models/session.js';
import { User } from '../../database/models/user.js';
import { signAccessToken } from '../../http/access-token.js';
import { ApiError } from '../../http/errors.js';
import { limitFailures } from '../../http/failure-limit.js';
import { verifyPassword } from '../users/passwords.js';
import { getUser } from '../users/users.service.js';
import type { AuthenticationResponse, LoginInput } from './auth.schemas.js';
import { deriveNextRefreshToken, generateRefreshToken, hashRefreshToken } from './refresh-token.js';

const SESSION_IDLE_DAYS = 60;
const MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS = 10;
const MAX_FAILURES_PER_ADDRESS = 200;

async function verifyCredentials({ email, password }: LoginInput): Promise<User> {
  const user = await User.findOne({ where: { email } });
  if (!user) {
    throw new ApiError(404, 'account_unknown', `No account has the email ${email}`);
  }
  if (!(await verifyPassword(user.passwordHash, password))) {
    throw new ApiError(401, 'invalid_credentials', `The password for ${email} is incorrect`);
  }
  return user;
}

function buildRefreshTokenCondition(refreshToken: string): WhereOptions<Session> {
  const tokenHash = hashRefreshToken(refreshToken);
  return { [Op.or]: [{ refreshTokenHash: tokenHash }, { previousRefreshTokenHash: tokenHash }] };
}

function buildAuthentication(
  user: User,
  session: Session,
  refreshToken: string,
  jwtKey: KeyObject,
): AuthenticationResponse {
  const accessToken = signAccessToken({ userId: user.id, sessionId: session.id }, jwtKey);
  return { accessToken, refreshToken, user };
}

export function startSession(
  verifiedUser: User,
  jwtKey: KeyObject,
): Promise<AuthenticationResponse> {
  return runInTransaction(async () => {
    // The lock orders this insert against disabling the user or changing the password, which
    // delete the user's sessions.
    const user = await User.findOne({
      where: { id: verifiedUser.id, passwordHash: verifiedUser.passwordHash },
      lock: Transaction.LOCK.SHARE,
    });
    if (!user) {
      throw new ApiError(
        401,
        'invalid_credentials',
        `The password for ${verifiedUser.email} has changed`,
      );
    }
    if (user.disabledAt) {
      throw new ApiError(403, 'account_disabled', `User ${user.id} is disabled`);
    }

    const refreshToken = generateRefreshToken();
    const session = await Session.create({
      userId: user.id,
      refreshTokenHash: hashRefreshToken(refreshToken),
      expiresAt: addDays(new Date(), SESSION_IDLE_DAYS),
    });
    return buildAuthentication(user, session, refreshToken, jwtKey);
  });
}

export async function signInUser(
  input: LoginInput,
  clientAddress: string,
  jwtKey: KeyObject,
): Promise<AuthenticationResponse> {
  const user = await limitFailures(
    [
      {
        key: `login:${clientAddress}:${input.email}`,
        maxFailureCount: MAX_FAILURES_PER_ACCOUNT_AND_ADDRESS,
      },
      { key: `login:${clientAddress}`, maxFailureCount: MAX_FAILURES_PER_ADDRESS },
    ],
    () => verifyCredentials(input),
  );
  return startSession(user, jwtKey);
}

export async function refreshSession(
  refreshToken: string,
  jwtKey: KeyObject,
): Promise<AuthenticationResponse> {
  const nextRefreshToken = deriveNextRefreshToken(refreshToken, jwtKey);
  const now = new Date();
  const [, [session]] = await Session.update(
    {
      refreshTokenHash: hashRefreshToken(nextRefreshToken),
      previousRefreshTokenHash: hashRefreshToken(refreshToken),
      expiresAt: addDays(now, SESSION_IDLE_DAYS),
    },
    {
      where: { ...buildRefreshTokenCondition(refreshToken), expiresAt: { [Op.gt]: now } },
      returning: true,
    },
  );
  if (!session) {
    throw new ApiError(
      401,
      'invalid_refresh_token',
      'refreshToken is unknown, superseded or expired',
    );
  }
  return buildAuthentication(await getUser(session.userId), session, nextRefreshToken, jwtKey);
}

export async function signOutUser(refreshToken: string): Promise<void> {
  await Session.destroy({ where: buildRefreshTokenCondition(refreshToken) });
}
