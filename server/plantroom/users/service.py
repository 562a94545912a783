from uuid import UUID

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom.auth.actor import Actor
from plantroom.auth.passwords import hash_password
from plantroom.auth.service import revoke_sessions
from plantroom.core.records import apply_changes, get_record, has_rows, require_version
from plantroom.core.tenancy import lock_company
from plantroom.departments.visibility import select_visible_departments
from plantroom.errors import ApiError, ErrorCode, FieldErrorCode
from plantroom.mail.models import MailKind
from plantroom.mail.service import queue_account_mail
from plantroom.notices.service import delete_notices
from plantroom.sync.removals import add_removal
from plantroom.users.models import User
from plantroom.users.schemas import MANAGER_ROLES, Role, UserCreate, UserUpdate
from plantroom.users.visibility import select_visible_users


async def save_user(session: AsyncSession, user: User) -> None:
    """Write `user` at once, since only the unique index can see other companies' emails."""
    email = user.email
    session.add(user)
    try:
        await session.flush()
    except IntegrityError as error:
        if not isinstance(error.orig, UniqueViolation):
            raise
        raise ApiError(
            ErrorCode.EMAIL_TAKEN,
            f"email {email} already has an account",
            fields={"email": FieldErrorCode.TAKEN},
        ) from error


async def _resolve_department_id(
    session: AsyncSession, *, actor: Actor, role: Role, department_id: UUID | None
) -> UUID | None:
    """Return the department to store. A property manager belongs to none."""
    if department_id is None or role == Role.PROPERTY_MANAGER:
        return None
    departments = select_visible_departments(actor)
    return (await get_record(session, departments, department_id, field="departmentId")).id


async def create_user(session: AsyncSession, *, actor: Actor, body: UserCreate) -> User:
    password_hash = await hash_password(body.password) if body.password else None
    await lock_company(session, actor.company_id)
    user = User(
        company_id=actor.company_id,
        email=body.email,
        full_name=body.full_name,
        role=body.role,
        department_id=await _resolve_department_id(
            session, actor=actor, role=body.role, department_id=body.department_id
        ),
        password_hash=password_hash,
    )
    await save_user(session, user)
    if not user.has_password:
        queue_account_mail(session, kind=MailKind.INVITATION, user=user)
    return user


async def resend_invitation(session: AsyncSession, *, actor: Actor, user_id: UUID) -> None:
    user = await get_record(session, select_visible_users(actor), user_id)
    if user.has_password:
        raise ApiError(ErrorCode.INVITATION_ACCEPTED, f"user {user.id} already has a password")
    if not user.active:
        raise ApiError(ErrorCode.USER_DISABLED, f"user {user.id} is disabled")
    queue_account_mail(session, kind=MailKind.INVITATION, user=user)


async def update_user(
    session: AsyncSession, *, actor: Actor, user_id: UUID, body: UserUpdate
) -> User:
    user = await get_record(session, select_visible_users(actor), user_id)
    require_version(user, body.version)
    changes = body.get_changes()
    changes["department_id"] = await _resolve_department_id(
        session,
        actor=actor,
        role=changes.get("role", user.role),
        department_id=changes.get("department_id", user.department_id),
    )
    previous_values = apply_changes(user, changes)
    await save_user(session, user)

    active_admins = select_visible_users(actor).where(User.role == Role.ADMIN, User.active)
    if not await has_rows(session, active_admins):
        raise ApiError(ErrorCode.LAST_ADMIN, f"user {user.id} is the last active admin")
    if "role" in previous_values:
        user.access_version += 1
        # Property managers do not see each other.
        add_removal(session, user)
        if user.role not in MANAGER_ROLES:
            # They quote jobs and comments that the new role may not read.
            await delete_notices(session, user_id=user.id)
    if "email" in previous_values and not user.has_password:
        queue_account_mail(session, kind=MailKind.INVITATION, user=user)
    if not user.active:
        await revoke_sessions(session, user_id=user.id)
    return user
