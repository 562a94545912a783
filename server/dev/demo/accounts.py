"""The demo logins, which the app's preview lists too."""

from pathlib import Path

from pydantic import BaseModel, TypeAdapter

from plantroom.users.schemas import Role

_ACCOUNTS_PATH = Path(__file__).parents[3] / "dev" / "accounts.json"


class Account(BaseModel):
    email: str
    password: str
    role: Role
    company: str


def load_accounts(company_name: str) -> dict[Role, Account]:
    accounts = TypeAdapter(list[Account]).validate_json(_ACCOUNTS_PATH.read_bytes())
    return {account.role: account for account in accounts if account.company == company_name}
