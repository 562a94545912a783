import { boolean, type InferType, object, string } from 'yup';

import { i18n } from '@/i18n';
import { limits } from '@/services/api/generated/limits';
import type { Role, User } from '@/services/api/types';
import {
  requiredChoice,
  requiredEmail,
  requiredPassword,
  requiredText,
} from '@/shared/utils';

const newPassword = requiredPassword(
  limits.minPasswordLength,
  limits.maxPasswordLength,
);

export const userSchema = object({
  fullName: requiredText(limits.maxNameLength),
  email: requiredEmail(limits.maxEmailLength),
  role: requiredChoice<Role>(),
  departmentId: string().defined(),
});

export const newUserSchema = userSchema.shape({
  isInvited: boolean().defined(),
  password: string()
    .defined()
    .when('isInvited', { is: false, then: () => newPassword }),
});

export const setPasswordSchema = object({ password: newPassword });

export const changePasswordSchema = object({
  currentPassword: string().required(() =>
    i18n.t('common.validation.required'),
  ),
  newPassword,
});

export type UserValues = InferType<typeof userSchema>;

export function getUserValues(user?: User): UserValues {
  return {
    fullName: user?.fullName ?? '',
    email: user?.email ?? '',
    role: user?.role ?? 'technician',
    departmentId: user?.departmentId ?? '',
  };
}
