import { Domain } from '../database/models/domain.js';
import { User } from '../database/models/user.js';
import { idSchema } from '../http/schemas.js';
import { OperatorError } from '../process.js';

export async function findUserByEmail(email: string): Promise<User> {
  const user = await User.findOne({ where: { email } });
  if (!user) {
    throw new OperatorError(`No user has the email ${email}. Run create-user first.`);
  }
  return user;
}

export async function findDomainByIdOrName(idOrName: string): Promise<Domain> {
  const id = idSchema.safeParse(idOrName).data;
  const domains = await Domain.findAll({ where: id ? { id } : { name: idOrName.trim() } });
  const [domain] = domains;
  if (!domain) {
    throw new OperatorError(`No domain has the id or name "${idOrName}"`);
  }
  if (domains.length > 1) {
    throw new OperatorError(
      `Several domains are named "${idOrName}". Pass one of their ids: ${domains.map((match) => match.id).join(', ')}`,
    );
  }
  return domain;
}
