from pydantic import BaseModel

from dev.demo.accounts import load_accounts
from dev.demo.workspace import Workspace, create_actor
from plantroom.departments.schemas import DepartmentCreate
from plantroom.departments.service import create_department
from plantroom.users.schemas import Role, UserCreate, UserUpdate
from plantroom.users.service import create_user, update_user


class UserSource(BaseModel, extra="forbid"):
    name: str
    role: Role
    department: str | None = None
    active: bool = True


async def seed_users(workspace: Workspace) -> None:
    """The first user of each role gets that role's login, and the others share its password."""
    session, admin = workspace.session, workspace.logins[Role.ADMIN]
    for name in workspace.source["departments"]:
        workspace.departments[name] = await create_department(
            session, actor=admin, body=DepartmentCreate(name=name)
        )

    accounts = load_accounts(workspace.company.name)
    for source in map(UserSource.model_validate, workspace.source["users"]):
        account = accounts[source.role]
        domain = account.email.partition("@")[2]
        personal_email = f"{source.name.replace(' ', '.')}@{domain}"
        body = UserCreate(
            email=personal_email if source.role in workspace.logins else account.email,
            full_name=source.name,
            role=source.role,
            department_id=workspace.departments[source.department].id
            if source.department
            else None,
            password=account.password,
        )
        user = await create_user(session, actor=admin, body=body)
        if not source.active:
            changes = UserUpdate(version=user.version, active=False)
            await update_user(session, actor=admin, user_id=user.id, body=changes)
        workspace.actors[source.name] = create_actor(user)
        workspace.logins.setdefault(source.role, workspace.actors[source.name])
