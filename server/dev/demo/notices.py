from datetime import timedelta

from sqlmodel import col

from dev.demo.workspace import Workspace
from plantroom.notices.models import Notice
from plantroom.notices.schemas import NoticeSelection
from plantroom.notices.service import mark_notices_read
from plantroom.notices.visibility import select_visible_notices

_UNREAD_COUNT = 3
_MAX_UNREAD_AGE = timedelta(days=7)


async def mark_old_notices_read(workspace: Workspace) -> None:
    """Leave only each user's newest notices unread."""
    for actor in workspace.actors.values():
        statement = select_visible_notices(actor).order_by(col(Notice.created_at).desc())
        read_ids = [
            notice.id
            for index, notice in enumerate(await workspace.session.exec(statement))
            if index >= _UNREAD_COUNT or workspace.now - notice.created_at > _MAX_UNREAD_AGE
        ]
        await mark_notices_read(
            workspace.session, actor=actor, selection=NoticeSelection(ids=read_ids)
        )
