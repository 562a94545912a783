"""The mailed codes with which a user sets a password."""

import hmac
import re
import secrets
from datetime import datetime, timedelta

from pydantic import SecretStr
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from plantroom import limits
from plantroom.auth.models import PasswordCode
from plantroom.core.clock import get_current_time
from plantroom.core.records import has_rows
from plantroom.mail.models import MailKind
from plantroom.users.models import User

# No vowels, so that a code spells no word, and no characters that look alike
_ALPHABET = "BCDFGHJKMNPQRTVWXY346789"
_LIFETIME_BY_KIND = {
    MailKind.INVITATION: timedelta(days=limits.INVITATION_CODE_LIFETIME_DAYS),
    MailKind.PASSWORD_RESET: timedelta(minutes=limits.RESET_CODE_LIFETIME_MINUTES),
}


def _hash_code(code: str, *, user: User, secret_key: SecretStr) -> str:
    """Bind `code` to the user's email and password, so that a change of either voids it.

    Setting a password is such a change, which makes every code single-use.
    """
    characters = re.sub(r"[\s-]", "", code).upper()
    message = f"password code\n{user.email}\n{user.password_hash}\n{characters}"
    return hmac.new(secret_key.get_secret_value().encode(), message.encode(), "sha256").hexdigest()


def issue_code(
    session: AsyncSession, *, kind: MailKind, user: User, secret_key: SecretStr
) -> tuple[str, datetime]:
    """Return a new code and its expiry. Earlier codes stay valid, since mail may be reordered."""
    code = "".join(secrets.choice(_ALPHABET) for _ in range(limits.CODE_LENGTH))
    expires_at = get_current_time() + _LIFETIME_BY_KIND[kind]
    session.add(
        PasswordCode(
            company_id=user.company_id,
            user_id=user.id,
            code_hash=_hash_code(code, user=user, secret_key=secret_key),
            expires_at=expires_at,
        )
    )
    middle = limits.CODE_LENGTH // 2
    return f"{code[:middle]}-{code[middle:]}", expires_at


async def verify_code(
    session: AsyncSession, *, code: str, user: User, secret_key: SecretStr
) -> bool:
    statement = select(PasswordCode).where(
        PasswordCode.company_id == user.company_id,
        PasswordCode.user_id == user.id,
        PasswordCode.code_hash == _hash_code(code, user=user, secret_key=secret_key),
        PasswordCode.expires_at > get_current_time(),
    )
    return await has_rows(session, statement)
