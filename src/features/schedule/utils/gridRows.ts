import type { Department, User } from '@/services/api/types';

export type GridRow =
  | { type: 'department'; id: string; name: string | null }
  | { type: 'user'; id: string; user: User };

export function isActiveStaff(user: User): boolean {
  return Boolean(user.active) && user.role !== 'propertyManager';
}

export function getFirstName(fullName: string): string {
  return fullName.replace(/\s.*/, '');
}

/** `Marta K.` */
export function abbreviateName(fullName: string): string {
  const [firstName, ...otherNames] = fullName.split(/\s+/);
  const [initial] = Array.from(otherNames.pop() ?? '');
  return initial ? `${firstName} ${initial}.` : fullName;
}

/** Groups `users` by department: `viewer`'s own first, and users without one last. */
export function buildGridRows(
  users: readonly User[],
  departments: ReadonlyMap<string, Department>,
  viewer: User | undefined,
): GridRow[] {
  const { compare } = new Intl.Collator();
  const sortedUsers = [...users].sort(
    (first, second) =>
      Number(second.id === viewer?.id) - Number(first.id === viewer?.id) ||
      compare(first.fullName, second.fullName),
  );
  const sortedDepartments = [...departments.values()].sort(
    (first, second) =>
      Number(second.id === viewer?.departmentId) -
        Number(first.id === viewer?.departmentId) ||
      compare(first.name, second.name),
  );
  return [...sortedDepartments, undefined].flatMap((department): GridRow[] => {
    const members = sortedUsers.filter(
      user => departments.get(user.departmentId ?? '') === department,
    );
    if (members.length === 0) {
      return [];
    }
    return [
      {
        type: 'department',
        id: department?.id ?? 'none',
        name: department?.name ?? null,
      },
      ...members.map((user): GridRow => ({ type: 'user', id: user.id, user })),
    ];
  });
}
