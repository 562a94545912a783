from sqlmodel import delete

from dev.demo.workspace import Workspace
from plantroom.mail.models import QueuedMail


async def discard_queued_mail(workspace: Workspace) -> None:
    """The seeded history is in the past, so the worker must not mail it now."""
    await workspace.session.exec(delete(QueuedMail))
