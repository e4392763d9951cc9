import type { Row } from './rows';

type Member = Row<'membership'>;

/** The person once an account is theirs: its profile speaks, and the admin's entry fills gaps. */
export function attachedTo(
  person: Member,
  account: Pick<Member, 'userId' | 'name' | 'phone' | 'email' | 'joinedAt'>,
): Member {
  return {
    ...person,
    userId: account.userId,
    joinedAt: account.joinedAt,
    name: account.name || person.name,
    phone: account.phone || person.phone,
    email: account.email || person.email,
  };
}

/** One person out of two. The role is the newcomer's own, so a merge makes nobody an admin. */
export function merged(entered: Member, newcomer: Member): Member {
  return {
    ...attachedTo(entered, newcomer),
    role: newcomer.role,
    jobTitle: entered.jobTitle || newcomer.jobTitle,
    groupIds: [...new Set([...entered.groupIds, ...newcomer.groupIds])],
  };
}
