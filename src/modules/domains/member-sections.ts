import { t } from 'i18next';
import type { DirectoryEntry } from '../../components/directory/directory-entries';
import type { ListSection } from '../../components/lists/list-entries';
import { formatNumber } from '../../i18n/format-numbers';

const MEMBER_GROUPS = ['admin', 'manager', 'member', 'left', 'removed'] as const;

function getMemberGroup({
  active,
  isRemoved,
  role,
}: DirectoryEntry): (typeof MEMBER_GROUPS)[number] {
  if (active) {
    return role;
  }
  return isRemoved ? 'removed' : 'left';
}

/** Groups current members by role, followed by those who left and those who were removed. */
export function buildMemberSections(entries: DirectoryEntry[]): ListSection<DirectoryEntry>[] {
  return MEMBER_GROUPS.map((group) => {
    const items = entries.filter((entry) => getMemberGroup(entry) === group);
    const title = t(`administration.members.groups.${group}`);
    return { key: group, header: { title, detail: formatNumber(items.length) }, items };
  });
}
